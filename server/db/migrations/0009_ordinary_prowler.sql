ALTER TABLE "places" ALTER COLUMN "crew_notes" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "places" ALTER COLUMN "crew_notes" DROP NOT NULL;