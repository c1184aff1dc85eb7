CREATE TYPE "public"."flow" AS ENUM('none', 'light', 'medium', 'heavy');--> statement-breakpoint
CREATE TABLE "day_logs" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"flow" "flow",
	"symptoms" text[] NOT NULL,
	"mood" smallint,
	"mood_tags" text[] NOT NULL,
	"note" text NOT NULL,
	"times" jsonb NOT NULL,
	"revision" bigint NOT NULL,
	"receipts" jsonb NOT NULL,
	CONSTRAINT "day_logs_user_id_date_pk" PRIMARY KEY("user_id","date"),
	CONSTRAINT "mood_range" CHECK (mood between 1 and 5)
);
--> statement-breakpoint
ALTER TABLE "day_logs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "diary_writes" (
	"user_id" uuid NOT NULL,
	"follows" bigint NOT NULL,
	"first" bigint NOT NULL,
	"last" bigint NOT NULL,
	CONSTRAINT "diary_writes_user_id_follows_pk" PRIMARY KEY("user_id","follows")
);
--> statement-breakpoint
ALTER TABLE "diary_writes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "periods" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"end_assumed" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"aliases" uuid[] NOT NULL,
	"edit_time" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"receipts" jsonb NOT NULL,
	CONSTRAINT "periods_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "periods" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"period_length" smallint NOT NULL,
	"cycle_length" smallint NOT NULL,
	"reminders_enabled" boolean NOT NULL,
	"estimates_paused" boolean NOT NULL,
	"times" jsonb NOT NULL,
	"revision" bigint NOT NULL,
	"receipts" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tags" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"tag" text NOT NULL,
	"name" text,
	"hidden" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"times" jsonb NOT NULL,
	"revision" bigint NOT NULL,
	"receipts" jsonb NOT NULL,
	CONSTRAINT "tags_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "tags" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "day_logs" ADD CONSTRAINT "day_logs_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_writes" ADD CONSTRAINT "diary_writes_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "periods" ADD CONSTRAINT "periods_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "day_logs_user_id_revision_index" ON "day_logs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "periods_user_id_revision_index" ON "periods" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "tags_user_id_revision_index" ON "tags" USING btree ("user_id","revision");--> statement-breakpoint
CREATE POLICY "owner_only" ON "day_logs" AS PERMISSIVE FOR ALL TO public USING ("day_logs"."user_id" = caller_id()) WITH CHECK ("day_logs"."user_id" = caller_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "diary_writes" AS PERMISSIVE FOR ALL TO public USING ("diary_writes"."user_id" = caller_id()) WITH CHECK ("diary_writes"."user_id" = caller_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "periods" AS PERMISSIVE FOR ALL TO public USING ("periods"."user_id" = caller_id()) WITH CHECK ("periods"."user_id" = caller_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "profiles" AS PERMISSIVE FOR ALL TO public USING ("profiles"."user_id" = caller_id()) WITH CHECK ("profiles"."user_id" = caller_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "tags" AS PERMISSIVE FOR ALL TO public USING ("tags"."user_id" = caller_id()) WITH CHECK ("tags"."user_id" = caller_id());