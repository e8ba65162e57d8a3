ALTER TABLE stores ADD CHECK (NOT queue_active OR coalesce(queue_slot_capacity, 0) > 0);

-- A row is created when its slot is first listed. The capacity is the store's queue_slot_capacity.
CREATE TABLE queue_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  start timestamptz NOT NULL,
  -- The number of the slot's bookings that are not cancelled.
  booked integer NOT NULL DEFAULT 0 CHECK (booked >= 0),
  UNIQUE (store_id, start)
);
CREATE INDEX ON queue_slots (start);

CREATE TABLE queue_bookings (
  id uuid PRIMARY KEY,
  slot_id uuid NOT NULL REFERENCES queue_slots ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- store_id and start repeat the slot's, for the indexes below.
  store_id uuid NOT NULL REFERENCES stores,
  start timestamptz NOT NULL,
  -- The store's wall clock at start.
  store_date date NOT NULL,
  store_time text NOT NULL,
  status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'cancelled', 'used', 'missed')),
  cancellation_reason text CHECK (cancellation_reason IN ('user', 'queueInactive', 'storeClosed')),
  ticket_token text NOT NULL UNIQUE,
  scan_id text,
  created_at timestamptz NOT NULL,
  UNIQUE (store_id, scan_id),
  CHECK ((status = 'cancelled') = (cancellation_reason IS NOT NULL)),
  CHECK ((status = 'used') = (scan_id IS NOT NULL))
);
CREATE UNIQUE INDEX queue_bookings_one_active_per_day
  ON queue_bookings (store_id, user_id, store_date) WHERE status = 'booked';
CREATE INDEX ON queue_bookings (start) WHERE status = 'booked';
CREATE INDEX ON queue_bookings (user_id, start);
CREATE INDEX ON queue_bookings (slot_id);
