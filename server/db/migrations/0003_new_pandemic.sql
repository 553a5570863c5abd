CREATE TABLE "office_notes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"job_id" uuid,
	"about" text NOT NULL,
	"text" text NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "office_notes_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "price_minor" bigint;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "hourly" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "duration_minutes" integer;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "checklist" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "crew_notes" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "hourly" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "unbillable" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "cancellation_fee_minor" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "checklist" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "ticks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "photo_stages" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "series_id" uuid;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "slot" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "hand_set" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "office_notes" ADD CONSTRAINT "office_notes_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_notes" ADD CONSTRAINT "office_notes_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "office_notes_changes" ON "office_notes" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "office_notes_by_job" ON "office_notes" USING btree ("business_id","job_id");--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_series" FOREIGN KEY ("business_id","series_id") REFERENCES "public"."series"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_one_per_slot" ON "jobs" USING btree ("business_id","series_id","slot") WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX "jobs_by_series" ON "jobs" USING btree ("business_id","series_id","start") WHERE series_id is not null;