ALTER TABLE "series" DROP CONSTRAINT "series_business";
--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "customer_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "title" text NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "service_type" text NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "service_id" uuid;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "address" text NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "place_id" uuid;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "assignee_ids" uuid[] NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "price_minor" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "hourly" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "notes" text NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "checklist" text[] NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "start_time" text NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "duration_minutes" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "first_date" date NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "repeat" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "numbering" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "earlier_terms" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "earlier_rules" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "pauses" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "last_date" date;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "deleted_slots" text[] NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "unplanned_from" date;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "week_starts_on" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD COLUMN "time_zone" text NOT NULL;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_service" FOREIGN KEY ("business_id","service_id") REFERENCES "public"."services"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_place" FOREIGN KEY ("business_id","place_id") REFERENCES "public"."places"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "series_by_customer" ON "series" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "series_unplanned" ON "series" USING btree ("unplanned_from") WHERE deleted_at is null;