ALTER TABLE "receipts" ALTER COLUMN "outcome" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "payslips" ALTER COLUMN "lines" SET DATA TYPE json;--> statement-breakpoint
CREATE INDEX "cash_reports_by_age" ON "cash_reports" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "absences_by_start" ON "absences" USING btree ("business_id","from","id");--> statement-breakpoint
CREATE INDEX "schedule_notices_by_age" ON "schedule_notices" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "customers_by_search_text" ON "customers" USING gin ("business_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "invoices_by_search_text" ON "invoices" USING gin ("business_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "jobs_on_no_invoice" ON "jobs" USING btree ("business_id","status","unbillable","start","cancellation_fee_minor") WHERE invoice_id is null;--> statement-breakpoint
CREATE INDEX "office_notes_by_age" ON "office_notes" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payslips_by_age" ON "payslips" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "series_by_age" ON "series" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "series_by_end" ON "series" USING btree ("business_id","last_date");--> statement-breakpoint
CREATE INDEX "time_claims_by_start" ON "time_claims" USING btree ("business_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_by_member_start" ON "time_entries" USING btree ("business_id","member_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_flagged" ON "time_entries" USING btree ("business_id","day") WHERE flags is distinct from '{}';