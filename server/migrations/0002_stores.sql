CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_code text NOT NULL UNIQUE,
  name text NOT NULL,
  address text NOT NULL,
  city text NOT NULL,
  postal_code text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  timezone text NOT NULL,
  departments text[] NOT NULL DEFAULT '{}',
  services text[] NOT NULL DEFAULT '{}',
  -- [{ weekday, opens, closes }], one element per interval.
  opening_hours jsonb NOT NULL DEFAULT '[]',
  -- [{ date, closed, opens?, closes? }], one element per interval or closed date.
  special_days jsonb NOT NULL DEFAULT '[]',
  category_order text[] NOT NULL DEFAULT '{}',
  queue_active boolean NOT NULL DEFAULT false,
  queue_slot_capacity integer,
  -- A withdrawn store is hidden from shoppers. Its purchases still refer to it.
  is_withdrawn boolean NOT NULL DEFAULT false
);
