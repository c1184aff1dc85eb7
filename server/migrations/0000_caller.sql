-- Requests run as pg_database_owner, a built-in role that the database's owner can always take on.
-- It owns no table, so row-level security binds it, and nobody needs the right to create roles.
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO pg_database_owner;--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT USAGE ON SEQUENCES TO pg_database_owner;--> statement-breakpoint

CREATE FUNCTION caller_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('marea.caller', true), '')::uuid;--> statement-breakpoint

CREATE FUNCTION caller_role() RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT role::text FROM accounts WHERE id = caller_id());
END $$;--> statement-breakpoint

-- Makes the rest of the transaction run as this account, if the sign-in still stands.
CREATE FUNCTION enter_as_caller(account uuid, sign_in uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('marea.caller', account::text, true), set_config('role', 'pg_database_owner', true)
    FROM sign_ins WHERE id = sign_in AND account_id = account;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'The sign-in has ended' USING ERRCODE = 'MA401';
  END IF;
END $$;
