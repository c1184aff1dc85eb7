CREATE TYPE "public"."article_category" AS ENUM('reproductive', 'general', 'mental', 'nutrition');--> statement-breakpoint
CREATE TYPE "public"."reel_file_kind" AS ENUM('video', 'poster');--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body_markdown" text NOT NULL,
	"category" "article_category" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"validated_by" uuid,
	"published" boolean DEFAULT false NOT NULL,
	"published_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"starter" text,
	CONSTRAINT "articles_starter_unique" UNIQUE("starter")
);
--> statement-breakpoint
ALTER TABLE "articles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reel_chunks" (
	"file_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "reel_chunks_file_id_start_pk" PRIMARY KEY("file_id","start")
);
--> statement-breakpoint
ALTER TABLE "reel_chunks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reel_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reel_id" uuid,
	"kind" "reel_file_kind" NOT NULL,
	"content_type" text NOT NULL,
	"size" integer NOT NULL,
	"written_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reel_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reels" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_validated_by_professionals_id_fk" FOREIGN KEY ("validated_by") REFERENCES "public"."professionals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reel_chunks" ADD CONSTRAINT "reel_chunks_file_id_reel_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."reel_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reel_files" ADD CONSTRAINT "reel_files_reel_id_reels_id_fk" FOREIGN KEY ("reel_id") REFERENCES "public"."reels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "articles_published_at_id_index" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reel_files_reel_id_kind_index" ON "reel_files" USING btree ("reel_id","kind");--> statement-breakpoint
CREATE INDEX "reels_created_at_id_index" ON "reels" USING btree ("created_at","id");--> statement-breakpoint
CREATE POLICY "published_reads" ON "articles" AS PERMISSIVE FOR SELECT TO public USING (published);--> statement-breakpoint
CREATE POLICY "admin_writes" ON "articles" AS PERMISSIVE FOR ALL TO public USING ((select caller_role()) = 'admin') WITH CHECK ((select caller_role()) = 'admin');--> statement-breakpoint
CREATE POLICY "published_reads" ON "reels" AS PERMISSIVE FOR SELECT TO public USING (published);--> statement-breakpoint
CREATE POLICY "admin_writes" ON "reels" AS PERMISSIVE FOR ALL TO public USING ((select caller_role()) = 'admin') WITH CHECK ((select caller_role()) = 'admin');--> statement-breakpoint
-- Video and pictures are compressed already.
ALTER TABLE "reel_chunks" ALTER COLUMN "data" SET STORAGE EXTERNAL;
