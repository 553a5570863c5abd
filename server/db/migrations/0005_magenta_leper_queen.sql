ALTER TABLE "customers" ADD COLUMN "billing" jsonb;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "muted_messages" text[] NOT NULL;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "merged_ids" uuid[] NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "subject" text NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "file_name" text NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "status" text NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "planned" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "created" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "spared" integer NOT NULL;