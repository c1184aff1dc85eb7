CREATE TYPE "public"."care_request_kind" AS ENUM('nutrition', 'psychological');--> statement-breakpoint
CREATE TYPE "public"."care_request_status" AS ENUM('submitted', 'assigned', 'in_progress', 'closed');--> statement-breakpoint
CREATE TYPE "public"."contact_preference" AS ENUM('message', 'appointment');--> statement-breakpoint
CREATE TABLE "care_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" "care_request_kind" NOT NULL,
	"concern" text NOT NULL,
	"contact_pref" "contact_preference" NOT NULL,
	"consent" boolean NOT NULL,
	"assigned_to" uuid,
	"status" "care_request_status" DEFAULT 'submitted' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "consent_given" CHECK (consent),
	CONSTRAINT "open_request_has_holder" CHECK (status = 'closed' or (status = 'submitted') = (assigned_to is null))
);
--> statement-breakpoint
ALTER TABLE "care_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "care_requests" ADD CONSTRAINT "care_requests_member_id_accounts_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_requests" ADD CONSTRAINT "care_requests_assigned_to_professionals_id_fk" FOREIGN KEY ("assigned_to") REFERENCES "public"."professionals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "care_requests_member_id_created_at_id_index" ON "care_requests" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "care_requests_assigned_to_created_at_id_index" ON "care_requests" USING btree ("assigned_to","created_at","id");--> statement-breakpoint
CREATE INDEX "care_requests_status_created_at_id_index" ON "care_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE POLICY "involved_reads" ON "care_requests" AS PERMISSIVE FOR SELECT TO public USING ("care_requests"."member_id" = caller_id() or ("care_requests"."assigned_to" = (select caller_professional_id()) and (select professional_is_approved(caller_professional_id()))) or (select caller_role()) = 'admin');--> statement-breakpoint

-- However a professional leaves, nobody is left waiting for her.
CREATE FUNCTION hand_back_care_requests() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE care_requests SET status = 'submitted', assigned_to = NULL
    WHERE assigned_to = OLD.id AND status <> 'closed';
  RETURN OLD;
END $$;--> statement-breakpoint
CREATE TRIGGER hand_back_when_withdrawn AFTER UPDATE OF approved ON "professionals" FOR EACH ROW
  WHEN (OLD.approved AND NOT NEW.approved) EXECUTE FUNCTION hand_back_care_requests();--> statement-breakpoint
CREATE TRIGGER hand_back_when_erased BEFORE DELETE ON "professionals" FOR EACH ROW
  EXECUTE FUNCTION hand_back_care_requests();
