-- These four step around row-level security, and each gives away one value.
CREATE FUNCTION caller_professional_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT id FROM professionals WHERE user_id = caller_id());
END $$;--> statement-breakpoint

CREATE FUNCTION professional_is_approved(professional uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM professionals WHERE id = professional AND approved);
END $$;--> statement-breakpoint

CREATE FUNCTION professional_name(professional uuid) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT approved_name FROM professionals WHERE id = professional);
END $$;--> statement-breakpoint

-- With no caller, it is the server that asks.
CREATE FUNCTION member_name(account uuid) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF account <> caller_id() AND caller_role() = 'member' THEN
    RETURN NULL;
  END IF;
  RETURN (SELECT nullif(display_name, '') FROM profiles JOIN accounts ON accounts.id = user_id
    WHERE user_id = account AND closed_at IS NULL);
END $$;--> statement-breakpoint

CREATE TYPE "public"."appointment_status" AS ENUM('requested', 'confirmed', 'declined', 'cancelled', 'completed');--> statement-breakpoint
CREATE TYPE "public"."cancel_cause" AS ENUM('unanswered', 'professional_left');--> statement-breakpoint
CREATE TYPE "public"."professional_kind" AS ENUM('doctor', 'specialist', 'clinic');--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slot_id" uuid,
	"member_id" uuid NOT NULL,
	"professional_id" uuid,
	"reason" text NOT NULL,
	"status" "appointment_status" DEFAULT 'requested' NOT NULL,
	"cancel_cause" "cancel_cause",
	"starts_at" timestamp with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "appointments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "professionals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "professional_kind" NOT NULL,
	"name" text NOT NULL,
	"specialties" text[] NOT NULL,
	"city" text NOT NULL,
	"address_text" text NOT NULL,
	"languages" text[] NOT NULL,
	"bio" text NOT NULL,
	"approved" boolean DEFAULT false NOT NULL,
	"approved_name" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"name_key" text NOT NULL,
	"city_key" text NOT NULL,
	"search_text" text NOT NULL,
	"search_terms" text[] NOT NULL,
	CONSTRAINT "professionals_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
ALTER TABLE "professionals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"professional_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"is_booked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "slot_has_length" CHECK (duration_min > 0)
);
--> statement-breakpoint
ALTER TABLE "slots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_member_id_accounts_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_professional_id_professionals_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "professionals" ADD CONSTRAINT "professionals_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_professional_id_professionals_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professionals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_appointment_a_slot" ON "appointments" USING btree ("slot_id") WHERE status not in ('declined', 'cancelled');--> statement-breakpoint
CREATE INDEX "appointments_slot_id_index" ON "appointments" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "appointments_member_id_starts_at_id_index" ON "appointments" USING btree ("member_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "appointments_professional_id_starts_at_id_index" ON "appointments" USING btree ("professional_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "professionals_approved_name_key_id_index" ON "professionals" USING btree ("approved","name_key","id");--> statement-breakpoint
CREATE INDEX "professionals_cities_index" ON "professionals" USING btree ("city_key") WHERE approved;--> statement-breakpoint
CREATE INDEX "professionals_search_terms_index" ON "professionals" USING gin ("search_terms") WITH (fastupdate=false) WHERE approved;--> statement-breakpoint
CREATE UNIQUE INDEX "slots_professional_id_starts_at_index" ON "slots" USING btree ("professional_id","starts_at");--> statement-breakpoint
CREATE POLICY "involved_reads" ON "appointments" AS PERMISSIVE FOR SELECT TO public USING ("appointments"."member_id" = caller_id() or "appointments"."professional_id" = (select caller_professional_id()));--> statement-breakpoint
CREATE POLICY "listed_or_own" ON "professionals" AS PERMISSIVE FOR SELECT TO public USING ("professionals"."approved" or "professionals"."user_id" = caller_id() or (select caller_role()) = 'admin');--> statement-breakpoint
CREATE POLICY "open_or_own" ON "slots" AS PERMISSIVE FOR SELECT TO public USING ("slots"."professional_id" = (select caller_professional_id()) or (not "slots"."is_booked" and professional_is_approved("slots"."professional_id")));