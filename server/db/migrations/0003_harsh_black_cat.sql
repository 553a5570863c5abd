CREATE TABLE "imported_rows" (
	"business_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"sign_hash" text NOT NULL,
	CONSTRAINT "imported_rows_business_id_record_id_pk" PRIMARY KEY("business_id","record_id")
);
--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "merged_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;