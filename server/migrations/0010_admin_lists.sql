CREATE INDEX "articles_reproductive_index" ON "articles" USING btree ("published_at","id") WHERE category = 'reproductive';--> statement-breakpoint
CREATE INDEX "articles_general_index" ON "articles" USING btree ("published_at","id") WHERE category = 'general';--> statement-breakpoint
CREATE INDEX "articles_mental_index" ON "articles" USING btree ("published_at","id") WHERE category = 'mental';--> statement-breakpoint
CREATE INDEX "articles_nutrition_index" ON "articles" USING btree ("published_at","id") WHERE category = 'nutrition';--> statement-breakpoint
ALTER POLICY "admin_reads" ON "deletion_requests" TO public USING ((select caller_role() = 'admin'));--> statement-breakpoint
ALTER POLICY "listed_or_own" ON "professionals" TO public USING ("professionals"."approved" or "professionals"."user_id" = caller_id() or (select caller_role() = 'admin'));--> statement-breakpoint
ALTER POLICY "admin_writes" ON "articles" TO public USING ((select caller_role() = 'admin')) WITH CHECK ((select caller_role() = 'admin'));--> statement-breakpoint
ALTER POLICY "admin_writes" ON "reels" TO public USING ((select caller_role() = 'admin')) WITH CHECK ((select caller_role() = 'admin'));--> statement-breakpoint
ALTER POLICY "involved_reads" ON "care_requests" TO public USING ("care_requests"."member_id" = caller_id() or ("care_requests"."assigned_to" = (select caller_professional_id()) and (select professional_is_approved(caller_professional_id()))) or (select caller_role() = 'admin'));