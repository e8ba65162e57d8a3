CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('offers', 'storeNews', 'lists', 'orders', 'bookings')),
  deduplication_key text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The deep link path of the subject, such as /bookings.
  path text NOT NULL,
  -- The user whom body names. The notification is deleted with that account.
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz,
  UNIQUE (deduplication_key, user_id)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (created_at);
CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;

-- A user without a row has the default preferences.
CREATE TABLE notification_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  offers boolean NOT NULL,
  store_news boolean NOT NULL,
  lists boolean NOT NULL,
  orders boolean NOT NULL
);

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  push_token text NOT NULL
);

-- The editors whose changes the other members of a list have not been notified of.
CREATE TABLE pending_list_edits (
  editor_id uuid REFERENCES users ON DELETE CASCADE,
  list_id uuid,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (editor_id, list_id)
);
CREATE INDEX ON pending_list_edits (due_at);

-- Only the first edit with a due_at enqueues the job. As a function it is part of the statement
-- that saves the edit.
CREATE FUNCTION record_list_edit(list_id uuid, editor_id uuid, due_at timestamptz) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  is_first_due boolean;
BEGIN
  INSERT INTO pending_list_edits (list_id, editor_id, due_at) VALUES (list_id, editor_id, due_at)
    ON CONFLICT DO NOTHING
    RETURNING NOT EXISTS (
      SELECT FROM pending_list_edits AS other WHERE other.due_at = record_list_edit.due_at
    ) INTO is_first_due;
  IF is_first_due THEN
    PERFORM graphile_worker.add_job('sendListNotifications', run_at := due_at);
  END IF;
END $$;

-- The store date of a user's last offer message, and the unexpired promotions sent so far.
CREATE TABLE sent_offers (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sent_on date NOT NULL,
  promotion_ids uuid[] NOT NULL
);

-- The flyers and special days that the subscribers of a store have been notified of.
CREATE TABLE sent_store_news (
  store_id uuid PRIMARY KEY REFERENCES stores,
  flyer_ids uuid[] NOT NULL,
  -- The text of the hours by date, such as { "2027-12-25": "closed" }.
  special_hours jsonb NOT NULL
);

CREATE TABLE announcements (
  -- Assigned by the caller.
  id text PRIMARY KEY,
  title text NOT NULL,
  body text NOT NULL,
  -- Sorted. NULL means the whole chain.
  store_codes text[],
  created_at timestamptz(3) NOT NULL,
  -- NULL until the announcement is in every recipient's inbox.
  sent_at timestamptz,
  recipient_count integer NOT NULL DEFAULT 0,
  is_withdrawn boolean NOT NULL DEFAULT false
);
CREATE INDEX ON announcements (created_at, id);
