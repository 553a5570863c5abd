CREATE TABLE "activity_details" (
	"business_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"details" jsonb NOT NULL,
	CONSTRAINT "activity_details_business_id_subject_id_at_pk" PRIMARY KEY("business_id","subject_id","at")
);
--> statement-breakpoint
ALTER TABLE "activity_details" ADD CONSTRAINT "activity_details_business" FOREIGN KEY ("business_id") REFERENCES "public"."stamps"("business_id") ON DELETE cascade ON UPDATE no action;