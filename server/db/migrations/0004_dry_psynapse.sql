CREATE TABLE "checkouts" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"session_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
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
CREATE TABLE "stripe_keys" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"secret_key" text,
	"webhook_secret" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_invoice" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_adjustments" ADD CONSTRAINT "payment_adjustments_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stripe_keys" ADD CONSTRAINT "stripe_keys_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "checkouts_one_unsettled" ON "checkouts" USING btree ("business_id","invoice_id") WHERE status in ('open', 'submitted');--> statement-breakpoint
CREATE INDEX "checkouts_by_invoice" ON "checkouts" USING btree ("business_id","invoice_id","created_at");--> statement-breakpoint
CREATE INDEX "checkouts_by_session" ON "checkouts" USING btree ("business_id","session_id");