CREATE TABLE "activity" (
	"business_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid,
	"action" text NOT NULL,
	"changes" jsonb NOT NULL,
	CONSTRAINT "activity_business_id_at_pk" PRIMARY KEY("business_id","at")
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "counters_business_id_name_pk" PRIMARY KEY("business_id","name")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"scope" uuid NOT NULL,
	"key" text NOT NULL,
	"business_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"outcome" json NOT NULL,
	CONSTRAINT "receipts_scope_key_pk" PRIMARY KEY("scope","key")
);
--> statement-breakpoint
CREATE TABLE "stamps" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"stamp" timestamp (3) with time zone NOT NULL,
	"previous" timestamp (3) with time zone,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assistant_messages" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"customer_id" uuid,
	"prompt" text NOT NULL,
	"response" text NOT NULL,
	CONSTRAINT "assistant_messages_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_reports" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"job_id" uuid,
	"customer_id" uuid,
	"amount_minor" bigint NOT NULL,
	"kind" text NOT NULL,
	"received_on" date NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"dismiss_reason" text,
	CONSTRAINT "cash_reports_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"slug" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"country" text NOT NULL,
	"week_starts_on" integer NOT NULL,
	"logo_key" uuid,
	"service_types" text[] NOT NULL,
	"address" text NOT NULL,
	"phone" text,
	"reply_to_email" text,
	"default_tax_rate" numeric(6, 3) NOT NULL,
	"tax_name" text NOT NULL,
	"tax_number" text NOT NULL,
	"payment_terms_days" integer NOT NULL,
	"payment_instructions" text NOT NULL,
	"payment_mode" text,
	"payment_key_refused" boolean DEFAULT false NOT NULL,
	"messaging" jsonb,
	"payroll" jsonb,
	"exporting" jsonb,
	"skipped_setup" jsonb NOT NULL,
	"invite_code" text NOT NULL,
	CONSTRAINT "businesses_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "businesses_slug_unique" UNIQUE("slug"),
	CONSTRAINT "businesses_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "slugs" (
	"slug" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "absences" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "absences_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "schedule_notices" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"latest" jsonb,
	"seen" jsonb,
	"opened" boolean NOT NULL,
	CONSTRAINT "schedule_notices_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"phone_key" text,
	"address" text,
	"notes" text NOT NULL,
	"billing" jsonb,
	"muted_messages" text[] NOT NULL,
	"merged_ids" uuid[] NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "customers_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"title" text NOT NULL,
	"file_key" uuid NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"job_id" uuid,
	"customer_id" uuid,
	"show_to_crew" boolean NOT NULL,
	"shown_on_job_ids" uuid[] NOT NULL,
	"uploaded_by" uuid NOT NULL,
	CONSTRAINT "documents_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "activity_details" (
	"business_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"details" jsonb NOT NULL,
	CONSTRAINT "activity_details_business_id_subject_id_at_pk" PRIMARY KEY("business_id","subject_id","at")
);
--> statement-breakpoint
CREATE TABLE "imported_rows" (
	"business_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"sign_hash" text NOT NULL,
	CONSTRAINT "imported_rows_business_id_record_id_pk" PRIMARY KEY("business_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"subject" text NOT NULL,
	"file_name" text NOT NULL,
	"status" text NOT NULL,
	"planned" integer NOT NULL,
	"created" integer NOT NULL,
	"spared" integer NOT NULL,
	CONSTRAINT "imports_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoiced_jobs" (
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"released" boolean DEFAULT false NOT NULL,
	CONSTRAINT "invoiced_jobs_pk" PRIMARY KEY("business_id","invoice_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"number" text NOT NULL,
	"public_token" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"job_id" uuid,
	"visit" jsonb,
	"lines" jsonb NOT NULL,
	"tax_rate" numeric(6, 3) NOT NULL,
	"subtotal_minor" bigint NOT NULL,
	"tax_minor" bigint NOT NULL,
	"total_minor" bigint NOT NULL,
	"paid_minor" bigint NOT NULL,
	"written_off_minor" bigint NOT NULL,
	"balance_minor" bigint NOT NULL,
	"due_date" date NOT NULL,
	"issue_date" date,
	"parties" jsonb,
	"status" text NOT NULL,
	"notes" text NOT NULL,
	"payment_link_id" text,
	"paid_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	"mail" jsonb,
	"undelivered" text,
	"import_id" uuid,
	"exported_at" timestamp (3) with time zone,
	"search_text" text NOT NULL,
	CONSTRAINT "invoices_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "invoices_public_token_unique" UNIQUE("public_token")
);
--> statement-breakpoint
CREATE TABLE "job_assignments" (
	"business_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "job_assignments_pk" PRIMARY KEY("business_id","job_id","member_id","customer_id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"customer_id" uuid NOT NULL,
	"title" text NOT NULL,
	"service_type" text NOT NULL,
	"service_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"address" text NOT NULL,
	"place_id" uuid,
	"assignee_ids" uuid[] NOT NULL,
	"price_minor" bigint NOT NULL,
	"hourly" boolean DEFAULT false NOT NULL,
	"unbillable" boolean DEFAULT false NOT NULL,
	"cancellation_fee_minor" bigint DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"notes" text NOT NULL,
	"checklist" text[] DEFAULT '{}' NOT NULL,
	"ticks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"attachment_keys" uuid[] NOT NULL,
	"attached_by" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"photo_stages" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"request_id" uuid,
	"invoice_id" uuid,
	"series_id" uuid,
	"slot" text,
	"hand_set" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "jobs_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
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
CREATE TABLE "attachments" (
	"business_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "attachments_pk" PRIMARY KEY("business_id","media_id","kind","record_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"digest" text NOT NULL,
	"stored_as" uuid NOT NULL,
	"uploaded_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"released_at" timestamp (3) with time zone,
	CONSTRAINT "media_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"user_id" uuid,
	"name" text NOT NULL,
	"email" text,
	"role" text NOT NULL,
	"hourly_wage_minor" bigint NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "members_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "wage_rates" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"hourly_wage_minor" bigint NOT NULL,
	CONSTRAINT "wage_rates_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"kind" text NOT NULL,
	"recipient_id" uuid NOT NULL,
	"key" text,
	"about" jsonb NOT NULL,
	"state" text NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer NOT NULL,
	"mail" jsonb,
	"problem" text,
	CONSTRAINT "messages_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"session_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"key_changed_at" timestamp (3) with time zone,
	"former_webhook_secret" text,
	CONSTRAINT "checkouts_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "payment_adjustments" (
	"business_id" uuid NOT NULL,
	"provider_ref" text NOT NULL,
	"event_id" text NOT NULL,
	"adjustment" jsonb NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payment_adjustments_pk" PRIMARY KEY("business_id","provider_ref","event_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"invoice_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"method" text NOT NULL,
	"kind" text NOT NULL,
	"provider_ref" text,
	"status" text NOT NULL,
	"received_on" date NOT NULL,
	"note" text NOT NULL,
	"recorded_by" uuid,
	"reversal_reason" text,
	"refunded_minor" bigint NOT NULL,
	"disputed" boolean NOT NULL,
	"needs_refund" boolean NOT NULL,
	"to_review" text,
	"spread_id" uuid,
	CONSTRAINT "payments_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "stripe_keys" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"secret_key" text,
	"webhook_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_runs" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"wage_minor" bigint NOT NULL,
	"approved_by" uuid NOT NULL,
	"reopened_at" timestamp (3) with time zone,
	"reopened_by" uuid,
	"reopen_reason" text,
	CONSTRAINT "pay_runs_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "payslips" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"pay_run_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"lines" json NOT NULL,
	CONSTRAINT "payslips_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"customer_id" uuid NOT NULL,
	"address" text NOT NULL,
	"crew_notes" text,
	"merged_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "places_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"address" text NOT NULL,
	"service_type" text NOT NULL,
	"preferred_date" date,
	"time_window" text NOT NULL,
	"notes" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"status" text NOT NULL,
	"decline_reason" text,
	"job_id" uuid,
	"customer_id" uuid,
	"search_text" text NOT NULL,
	CONSTRAINT "requests_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"copy" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"customer_id" uuid NOT NULL,
	"title" text NOT NULL,
	"service_type" text NOT NULL,
	"service_id" uuid,
	"address" text NOT NULL,
	"place_id" uuid,
	"assignee_ids" uuid[] NOT NULL,
	"price_minor" bigint NOT NULL,
	"hourly" boolean NOT NULL,
	"notes" text NOT NULL,
	"checklist" text[] NOT NULL,
	"start_time" text NOT NULL,
	"duration_minutes" integer NOT NULL,
	"first_date" date NOT NULL,
	"repeat" jsonb NOT NULL,
	"numbering" jsonb NOT NULL,
	"earlier_terms" jsonb NOT NULL,
	"earlier_rules" jsonb NOT NULL,
	"pauses" jsonb NOT NULL,
	"last_date" date,
	"deleted_slots" text[] NOT NULL,
	"unplanned_from" date,
	"week_starts_on" integer NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "series_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "services" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"price_minor" bigint,
	"hourly" boolean DEFAULT false NOT NULL,
	"duration_minutes" integer,
	"checklist" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "services_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_claims" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"job_id" uuid,
	"travel" boolean NOT NULL,
	"clock_in" timestamp (3) with time zone NOT NULL,
	"clock_out" timestamp (3) with time zone,
	"breaks" jsonb NOT NULL,
	"day" date NOT NULL,
	"entry_id" uuid,
	"source" text NOT NULL,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"decided_by" uuid,
	"decline_reason" text,
	CONSTRAINT "time_claims_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"member_id" uuid NOT NULL,
	"job_id" uuid,
	"travel" boolean NOT NULL,
	"clock_in" timestamp (3) with time zone NOT NULL,
	"clock_out" timestamp (3) with time zone,
	"breaks" jsonb NOT NULL,
	"day" date NOT NULL,
	"paid_break_minutes" integer NOT NULL,
	"minutes" integer NOT NULL,
	"wage_rate_minor" bigint NOT NULL,
	"wage_minor" bigint NOT NULL,
	"adjusted_on" date,
	"flags" text[] NOT NULL,
	"cleared_flags" text[] NOT NULL,
	"edited_by" uuid,
	"edit_reason" text,
	"edits" jsonb NOT NULL,
	CONSTRAINT "time_entries_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD CONSTRAINT "cash_reports_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD CONSTRAINT "cash_reports_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_reports" ADD CONSTRAINT "cash_reports_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD CONSTRAINT "schedule_notices_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD CONSTRAINT "schedule_notices_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_member" FOREIGN KEY ("business_id","uploaded_by") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_details" ADD CONSTRAINT "activity_details_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoiced_jobs" ADD CONSTRAINT "invoiced_jobs_invoice" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoiced_jobs" ADD CONSTRAINT "invoiced_jobs_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assignments" ADD CONSTRAINT "job_assignments_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assignments" ADD CONSTRAINT "job_assignments_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_service" FOREIGN KEY ("business_id","service_id") REFERENCES "public"."services"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_place" FOREIGN KEY ("business_id","place_id") REFERENCES "public"."places"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_request" FOREIGN KEY ("business_id","request_id") REFERENCES "public"."requests"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_series" FOREIGN KEY ("business_id","series_id") REFERENCES "public"."series"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_notes" ADD CONSTRAINT "office_notes_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_notes" ADD CONSTRAINT "office_notes_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_media" FOREIGN KEY ("business_id","media_id") REFERENCES "public"."media"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wage_rates" ADD CONSTRAINT "wage_rates_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_invoice" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_adjustments" ADD CONSTRAINT "payment_adjustments_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stripe_keys" ADD CONSTRAINT "stripe_keys_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD CONSTRAINT "pay_runs_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_run" FOREIGN KEY ("business_id","pay_run_id") REFERENCES "public"."pay_runs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restores" ADD CONSTRAINT "restores_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_customer" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_service" FOREIGN KEY ("business_id","service_id") REFERENCES "public"."services"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_place" FOREIGN KEY ("business_id","place_id") REFERENCES "public"."places"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_claims" ADD CONSTRAINT "time_claims_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_claims" ADD CONSTRAINT "time_claims_entry" FOREIGN KEY ("business_id","entry_id") REFERENCES "public"."time_entries"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_claims" ADD CONSTRAINT "time_claims_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_job" FOREIGN KEY ("business_id","job_id") REFERENCES "public"."jobs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "receipts_by_business" ON "receipts" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assistant_messages_changes" ON "assistant_messages" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "assistant_messages_by_member" ON "assistant_messages" USING btree ("business_id","member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "cash_reports_changes" ON "cash_reports" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "cash_reports_by_status" ON "cash_reports" USING btree ("business_id","status","created_at");--> statement-breakpoint
CREATE INDEX "cash_reports_by_job" ON "cash_reports" USING btree ("business_id","job_id");--> statement-breakpoint
CREATE INDEX "cash_reports_by_age" ON "cash_reports" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "businesses_changes" ON "businesses" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "absences_changes" ON "absences" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "absences_by_start" ON "absences" USING btree ("business_id","from","id");--> statement-breakpoint
CREATE INDEX "schedule_notices_changes" ON "schedule_notices" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "schedule_notices_one_each" ON "schedule_notices" USING btree ("business_id","job_id","member_id");--> statement-breakpoint
CREATE INDEX "schedule_notices_by_age" ON "schedule_notices" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "customers_changes" ON "customers" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("business_id","name","id");--> statement-breakpoint
CREATE INDEX "customers_by_email" ON "customers" USING btree ("business_id","email");--> statement-breakpoint
CREATE INDEX "customers_by_phone" ON "customers" USING btree ("business_id","phone_key");--> statement-breakpoint
CREATE INDEX "customers_by_search_text" ON "customers" USING gin ("business_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "documents_changes" ON "documents" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "documents_by_age" ON "documents" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_by_job" ON "documents" USING btree ("business_id","job_id");--> statement-breakpoint
CREATE INDEX "documents_by_customer" ON "documents" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "imports_changes" ON "imports" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoiced_jobs_billed_once" ON "invoiced_jobs" USING btree ("business_id","job_id") WHERE not released;--> statement-breakpoint
CREATE INDEX "invoices_changes" ON "invoices" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_number_once" ON "invoices" USING btree ("business_id","number") WHERE import_id is null or status <> 'void';--> statement-breakpoint
CREATE INDEX "invoices_imported" ON "invoices" USING btree ("business_id","number","import_id") WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX "invoices_by_age" ON "invoices" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_by_status" ON "invoices" USING btree ("business_id","status","created_at","id","total_minor");--> statement-breakpoint
CREATE INDEX "invoices_falling_due" ON "invoices" USING btree ("due_date","business_id") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "invoices_by_issue" ON "invoices" USING btree ("business_id","issue_date");--> statement-breakpoint
CREATE INDEX "invoices_by_customer" ON "invoices" USING btree ("business_id","customer_id","created_at");--> statement-breakpoint
CREATE INDEX "invoices_by_search_text" ON "invoices" USING gin ("business_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "job_assignments_by_customer" ON "job_assignments" USING btree ("business_id","customer_id","member_id");--> statement-breakpoint
CREATE INDEX "jobs_changes" ON "jobs" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_one_per_slot" ON "jobs" USING btree ("business_id","series_id","slot") WHERE series_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_one_per_request" ON "jobs" USING btree ("business_id","request_id") WHERE request_id is not null;--> statement-breakpoint
CREATE INDEX "jobs_by_start" ON "jobs" USING btree ("business_id","start","id","end");--> statement-breakpoint
CREATE INDEX "jobs_by_status" ON "jobs" USING btree ("business_id","status","start");--> statement-breakpoint
CREATE INDEX "jobs_by_series" ON "jobs" USING btree ("business_id","series_id","start") WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX "jobs_by_customer" ON "jobs" USING btree ("business_id","customer_id","start");--> statement-breakpoint
CREATE INDEX "jobs_on_no_invoice" ON "jobs" USING btree ("business_id","status","unbillable","start","cancellation_fee_minor") WHERE invoice_id is null;--> statement-breakpoint
CREATE INDEX "office_notes_changes" ON "office_notes" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "office_notes_by_job" ON "office_notes" USING btree ("business_id","job_id");--> statement-breakpoint
CREATE INDEX "office_notes_by_age" ON "office_notes" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "members_changes" ON "members" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_business_at_a_time" ON "members" USING btree ("user_id") WHERE active;--> statement-breakpoint
CREATE INDEX "wage_rates_changes" ON "wage_rates" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "wage_rates_by_member" ON "wage_rates" USING btree ("business_id","member_id");--> statement-breakpoint
CREATE INDEX "messages_changes" ON "messages" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_age" ON "messages" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_recipient" ON "messages" USING btree ("business_id","recipient_id","kind","key");--> statement-breakpoint
CREATE INDEX "messages_by_key" ON "messages" USING btree ("business_id","key") WHERE key is not null;--> statement-breakpoint
CREATE INDEX "messages_by_state" ON "messages" USING btree ("business_id","state","send_at");--> statement-breakpoint
CREATE INDEX "messages_falling_due" ON "messages" USING btree ("send_at","business_id") WHERE state in ('queued', 'sending') and deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "checkouts_one_unsettled" ON "checkouts" USING btree ("business_id","invoice_id") WHERE status in ('open', 'submitted');--> statement-breakpoint
CREATE INDEX "checkouts_by_invoice" ON "checkouts" USING btree ("business_id","invoice_id","created_at");--> statement-breakpoint
CREATE INDEX "checkouts_by_session" ON "checkouts" USING btree ("business_id","session_id");--> statement-breakpoint
CREATE INDEX "payments_changes" ON "payments" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_provider_ref_once" ON "payments" USING btree ("business_id","provider_ref");--> statement-breakpoint
CREATE INDEX "payments_by_age" ON "payments" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_to_review" ON "payments" USING btree ("business_id") WHERE to_review is not null;--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("business_id","received_on");--> statement-breakpoint
CREATE INDEX "payments_by_invoice" ON "payments" USING btree ("business_id","invoice_id");--> statement-breakpoint
CREATE INDEX "payments_by_customer" ON "payments" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "pay_runs_changes" ON "pay_runs" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "pay_runs_approved_once" ON "pay_runs" USING btree ("business_id","from") WHERE reopened_at is null;--> statement-breakpoint
CREATE INDEX "payslips_changes" ON "payslips" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "payslips_by_end" ON "payslips" USING btree ("business_id","to");--> statement-breakpoint
CREATE INDEX "payslips_by_age" ON "payslips" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "places_changes" ON "places" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "places_by_customer" ON "places" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "places_by_age" ON "places" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_changes" ON "requests" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "requests_by_age" ON "requests" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_by_search_text" ON "requests" USING gin ("business_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "requests_by_status" ON "requests" USING btree ("business_id","status","created_at");--> statement-breakpoint
CREATE INDEX "requests_by_customer" ON "requests" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "series_changes" ON "series" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "series_by_customer" ON "series" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "series_by_age" ON "series" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "series_by_end" ON "series" USING btree ("business_id","last_date");--> statement-breakpoint
CREATE INDEX "series_unplanned" ON "series" USING btree ("unplanned_from") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "services_changes" ON "services" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "time_claims_changes" ON "time_claims" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "time_claims_by_day" ON "time_claims" USING btree ("business_id","day");--> statement-breakpoint
CREATE INDEX "time_claims_by_start" ON "time_claims" USING btree ("business_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_changes" ON "time_entries" USING btree ("business_id","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_one_open" ON "time_entries" USING btree ("business_id","member_id") WHERE clock_out is null and deleted_at is null;--> statement-breakpoint
CREATE INDEX "time_entries_by_start" ON "time_entries" USING btree ("business_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_by_day" ON "time_entries" USING btree ("business_id","day");--> statement-breakpoint
CREATE INDEX "time_entries_by_member" ON "time_entries" USING btree ("business_id","member_id","clock_out");--> statement-breakpoint
CREATE INDEX "time_entries_by_member_start" ON "time_entries" USING btree ("business_id","member_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_flagged" ON "time_entries" USING btree ("business_id","day") WHERE flags is distinct from '{}';--> statement-breakpoint
CREATE INDEX "time_entries_by_job" ON "time_entries" USING btree ("business_id","job_id");--> statement-breakpoint
CREATE INDEX "time_entries_late" ON "time_entries" USING btree ("business_id","adjusted_on") WHERE adjusted_on is not null;