DROP INDEX "assistant_messages_by_member";--> statement-breakpoint
CREATE INDEX "places_by_age" ON "places" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "assistant_messages_by_member" ON "assistant_messages" USING btree ("business_id","member_id","created_at","id");