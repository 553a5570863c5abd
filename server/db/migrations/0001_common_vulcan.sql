ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device" text;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD COLUMN "customer_id" uuid;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "payment_key_refused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "search_text" text NOT NULL;