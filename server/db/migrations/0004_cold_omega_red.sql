ALTER TABLE "cash_reports" DROP CONSTRAINT "cash_reports_business";
--> statement-breakpoint
DROP INDEX "invoices_number_once";--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "job_id" uuid;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "customer_id" uuid;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "amount_minor" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "kind" text NOT NULL;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "received_on" date NOT NULL;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "note" text NOT NULL;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "status" text NOT NULL;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD COLUMN "dismiss_reason" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "undelivered" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "exported_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "to_review" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "spread_id" uuid;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD CONSTRAINT "cash_reports_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD CONSTRAINT "cash_reports_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD CONSTRAINT "cash_reports_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cash_reports_by_status" ON "cash_reports" USING btree ("business_id","status","created_at");--> statement-breakpoint
CREATE INDEX "cash_reports_by_job" ON "cash_reports" USING btree ("business_id","job_id");--> statement-breakpoint
CREATE INDEX "invoices_imported" ON "invoices" USING btree ("business_id","number","import_id") WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX "invoices_by_issue" ON "invoices" USING btree ("business_id","issue_date");--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("business_id","received_on");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_number_once" ON "invoices" USING btree ("business_id","number") WHERE import_id is null or status <> 'void';