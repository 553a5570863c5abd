CREATE TABLE "restores" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"copy" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checkouts" ADD COLUMN "key_changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "checkouts" ADD COLUMN "former_webhook_secret" text;--> statement-breakpoint
ALTER TABLE "restores" ADD CONSTRAINT "restores_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;