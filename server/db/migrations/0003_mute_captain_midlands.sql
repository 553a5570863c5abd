ALTER TABLE "time_claims" ALTER COLUMN "clock_in" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "time_claims" ADD COLUMN "travel" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "time_claims" ADD COLUMN "day" date NOT NULL;--> statement-breakpoint
ALTER TABLE "time_claims" ADD COLUMN "decided_by" uuid;--> statement-breakpoint
ALTER TABLE "time_claims" ADD COLUMN "decline_reason" text;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "travel" boolean NOT NULL;--> statement-breakpoint
CREATE INDEX "time_claims_by_day" ON "time_claims" USING btree ("business_id","day");