ALTER TABLE "media" ADD COLUMN "digest" text NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "stored_as" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "released_at" timestamp (3) with time zone;