DROP INDEX "invoices_by_status";--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "visit" jsonb;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "mail" jsonb;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "search_text" text NOT NULL;--> statement-breakpoint
CREATE INDEX "invoices_falling_due" ON "invoices" USING btree ("due_date","business_id") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "invoices_by_status" ON "invoices" USING btree ("business_id","status","created_at","id","total_minor");