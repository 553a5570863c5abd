ALTER TABLE "absences" DROP CONSTRAINT "absences_business";
--> statement-breakpoint
ALTER TABLE "schedule_notices" DROP CONSTRAINT "schedule_notices_business";
--> statement-breakpoint
ALTER TABLE "absences" ADD COLUMN "from" date NOT NULL;--> statement-breakpoint
ALTER TABLE "absences" ADD COLUMN "to" date NOT NULL;--> statement-breakpoint
ALTER TABLE "absences" ADD COLUMN "note" text NOT NULL;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD COLUMN "job_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD COLUMN "latest" jsonb;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD COLUMN "seen" jsonb;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD COLUMN "mailed" jsonb;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD COLUMN "opened" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD CONSTRAINT "schedule_notices_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD CONSTRAINT "schedule_notices_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "schedule_notices_one_each" ON "schedule_notices" USING btree ("business_id","job_id","member_id");