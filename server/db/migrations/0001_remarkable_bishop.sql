ALTER TABLE "messages" ADD COLUMN "kind" text NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "recipient_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "key" text;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "about" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "state" text NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "send_at" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "attempts" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mail" jsonb;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "problem" text;--> statement-breakpoint
CREATE INDEX "messages_by_age" ON "messages" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_by_recipient" ON "messages" USING btree ("business_id","recipient_id","kind","key");--> statement-breakpoint
CREATE INDEX "messages_by_state" ON "messages" USING btree ("business_id","state","send_at");--> statement-breakpoint
CREATE INDEX "messages_falling_due" ON "messages" USING btree ("send_at","business_id") WHERE state in ('queued', 'sending') and deleted_at is null;