CREATE TABLE "assistant_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"input" text NOT NULL,
	"matched_codes" text[] NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "assistant_sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "symptom_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"keywords" text[] NOT NULL,
	"icd10_code" text NOT NULL,
	"red_flag" boolean NOT NULL,
	"advice" text NOT NULL,
	CONSTRAINT "symptom_rules_key_unique" UNIQUE("key")
);
--> statement-breakpoint
ALTER TABLE "symptom_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "assistant_sessions" ADD CONSTRAINT "assistant_sessions_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_sessions_user_id_index" ON "assistant_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE POLICY "owner_only" ON "assistant_sessions" AS PERMISSIVE FOR ALL TO public USING ("assistant_sessions"."user_id" = caller_id()) WITH CHECK ("assistant_sessions"."user_id" = caller_id());