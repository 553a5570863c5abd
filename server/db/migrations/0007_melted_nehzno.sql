ALTER TABLE "payslips" DROP CONSTRAINT "payslips_business";
--> statement-breakpoint
ALTER TABLE "pay_runs" ADD COLUMN "from" date NOT NULL;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD COLUMN "to" date NOT NULL;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD COLUMN "wage_minor" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD COLUMN "approved_by" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD COLUMN "reopened_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD COLUMN "reopened_by" uuid;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD COLUMN "reopen_reason" text;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "from" date NOT NULL;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "to" date NOT NULL;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "pay_run_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "payslips" ADD COLUMN "lines" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "time_claims" ADD COLUMN "breaks" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "breaks" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "paid_break_minutes" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "adjusted_on" date;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_run" FOREIGN KEY ("business_id","pay_run_id") REFERENCES "public"."pay_runs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "pay_runs_approved_once" ON "pay_runs" USING btree ("business_id","from") WHERE reopened_at is null;--> statement-breakpoint
CREATE INDEX "payslips_by_end" ON "payslips" USING btree ("business_id","to");--> statement-breakpoint
CREATE INDEX "time_entries_late" ON "time_entries" USING btree ("business_id","adjusted_on") WHERE adjusted_on is not null;