DROP INDEX "care_requests_status_created_at_id_index";--> statement-breakpoint
CREATE INDEX "deletion_requests_done_index" ON "deletion_requests" USING btree ("requested_at","id") WHERE status = 'done';--> statement-breakpoint
CREATE INDEX "sign_ins_refreshed_at_index" ON "sign_ins" USING btree ("refreshed_at");--> statement-breakpoint
CREATE INDEX "appointments_member_id_professional_id_index" ON "appointments" USING btree ("member_id","professional_id");--> statement-breakpoint
CREATE INDEX "professionals_withdrawn_index" ON "professionals" USING btree ("id") WHERE not approved and approved_name is not null;--> statement-breakpoint
CREATE INDEX "articles_created_at_id_index" ON "articles" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "articles_validated_by_index" ON "articles" USING btree ("validated_by");--> statement-breakpoint
CREATE INDEX "articles_unvalidated_index" ON "articles" USING btree ("published_at","id") WHERE published and validated_by is null;--> statement-breakpoint
CREATE INDEX "care_requests_created_at_id_index" ON "care_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "care_requests_waiting_index" ON "care_requests" USING btree ("created_at","id") WHERE status in ('submitted');--> statement-breakpoint
CREATE INDEX "care_requests_active_index" ON "care_requests" USING btree ("created_at","id") WHERE status in ('assigned', 'in_progress');--> statement-breakpoint
CREATE INDEX "care_requests_closed_index" ON "care_requests" USING btree ("created_at","id") WHERE status in ('closed');