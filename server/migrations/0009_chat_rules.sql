-- It names her to those whose policies show them an appointment or a care request of hers. With no
-- caller, it is the server that asks.
CREATE OR REPLACE FUNCTION member_name(account uuid) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF account <> caller_id() AND NOT EXISTS (
    SELECT FROM professionals p
    WHERE p.user_id = caller_id() AND (
      EXISTS (SELECT FROM appointments WHERE member_id = account AND professional_id = p.id)
      OR p.approved AND EXISTS (SELECT FROM care_requests WHERE member_id = account AND assigned_to = p.id))
  ) THEN
    RETURN NULL;
  END IF;
  RETURN (SELECT nullif(display_name, '') FROM profiles JOIN accounts ON accounts.id = user_id
    WHERE user_id = account AND closed_at IS NULL);
END $$;--> statement-breakpoint

-- The next two read both people's rows, so they answer truly only for the server.
CREATE FUNCTION thread_is_open(professional uuid, member uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM accounts WHERE id = member AND closed_at IS NULL)
    AND EXISTS (SELECT FROM accounts WHERE closed_at IS NULL
      AND id = (SELECT user_id FROM professionals WHERE id = professional AND approved));
END $$;--> statement-breakpoint

-- A request that was left unanswered until its start counts as cancelled.
CREATE FUNCTION may_write_first(professional uuid, member uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN thread_is_open(professional, member) AND (
    EXISTS (SELECT FROM appointments WHERE member_id = member AND professional_id = professional
      AND (status IN ('confirmed', 'completed') OR status = 'requested' AND starts_at > now()))
    OR EXISTS (SELECT FROM care_requests WHERE member_id = member AND assigned_to = professional));
END $$;--> statement-breakpoint

-- Numbers, stores and announces several people's messages under one commit. Each is written as its
-- sender, under her policies, and fails alone, leaving no gap: `failure` is then its SQLSTATE.
CREATE FUNCTION store_messages(sends json) RETURNS TABLE (place integer, saved json, failure text)
LANGUAGE plpgsql AS $$
DECLARE
  server_role CONSTANT text := current_setting('role');
  send record;
  thread conversations;
  refusal text;
  stored messages;
BEGIN
  FOR send IN
    SELECT * FROM json_to_recordset(sends) AS s (
      place integer, sender uuid, sign_in uuid, socket text, conversation uuid, temp_id text, body text)
    -- Every instance locks threads in one order, so that two batches cannot deadlock.
    ORDER BY s.conversation, s.place
  LOOP
    place := send.place;
    BEGIN
      SELECT * INTO thread FROM conversations WHERE id = send.conversation;
      refusal := CASE
        WHEN NOT FOUND OR send.sender NOT IN (thread.member_id, thread.professional_user_id) THEN 'MA404'
        WHEN NOT thread_is_open(thread.professional_id, thread.member_id) THEN 'MA410'
        WHEN thread.last_number > 0 OR send.sender = thread.member_id THEN NULL
        WHEN NOT may_write_first(thread.professional_id, thread.member_id) THEN 'MA403'
      END;
      PERFORM enter_as_caller(send.sender, send.sign_in);
      IF refusal IS NOT NULL THEN
        RAISE EXCEPTION 'The message was refused' USING ERRCODE = refusal;
      END IF;

      UPDATE conversations SET last_number = last_number + 1, last_sent_at = clock_timestamp()
        WHERE id = send.conversation RETURNING * INTO thread;
      IF NOT FOUND THEN
        RAISE EXCEPTION 'The thread has been erased' USING ERRCODE = 'MA404';
      END IF;
      INSERT INTO messages (conversation_id, number, sender_id, temp_id, body, sent_at)
        VALUES (thread.id, thread.last_number, caller_id(), send.temp_id, send.body, thread.last_sent_at)
        RETURNING * INTO stored;
      PERFORM
        pg_notify('chat_message',
          json_build_array(stored.id, send.socket, thread.member_id, thread.professional_user_id)::text),
        set_config('role', server_role, true),
        set_config('marea.caller', '', true);
      saved := to_json(stored);
      failure := NULL;
    EXCEPTION WHEN OTHERS THEN
      saved := NULL;
      failure := SQLSTATE;
    END;
    RETURN NEXT;
  END LOOP;
END $$;
