CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"professional_user_id" uuid NOT NULL,
	"last_number" integer DEFAULT 0 NOT NULL,
	"last_sent_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "conversations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"temp_id" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_member_id_accounts_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_professional_id_professionals_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_professional_user_id_accounts_id_fk" FOREIGN KEY ("professional_user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_accounts_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_professional_id_member_id_index" ON "conversations" USING btree ("professional_id","member_id");--> statement-breakpoint
CREATE INDEX "conversations_member_id_last_sent_at_id_index" ON "conversations" USING btree ("member_id","last_sent_at","id");--> statement-breakpoint
CREATE INDEX "conversations_professional_user_id_last_sent_at_id_index" ON "conversations" USING btree ("professional_user_id","last_sent_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_number_index" ON "messages" USING btree ("conversation_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_id_temp_id_index" ON "messages" USING btree ("sender_id","temp_id");--> statement-breakpoint
CREATE POLICY "involved_reads" ON "conversations" AS PERMISSIVE FOR SELECT TO public USING ("conversations"."member_id" = caller_id() or "conversations"."professional_user_id" = caller_id());--> statement-breakpoint
CREATE POLICY "involved_advances" ON "conversations" AS PERMISSIVE FOR UPDATE TO public USING ("conversations"."member_id" = caller_id() or "conversations"."professional_user_id" = caller_id());--> statement-breakpoint
CREATE POLICY "involved_reads" ON "messages" AS PERMISSIVE FOR SELECT TO public USING (exists (select from conversations where conversations.id = "messages"."conversation_id"));--> statement-breakpoint
CREATE POLICY "sender_writes" ON "messages" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("messages"."sender_id" = caller_id() and exists (select from conversations where conversations.id = "messages"."conversation_id"));