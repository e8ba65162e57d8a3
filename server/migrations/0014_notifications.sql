CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('offers', 'storeNews', 'lists', 'orders', 'bookings')),
  deduplication_key text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The deep link path of the subject, such as /bookings.
  path text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz,
  UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON notifications (user_id, created_at, id);
