CREATE EXTENSION IF NOT EXISTS cube;

-- A position as a point on the unit sphere. The chord between two points is twice the square root
-- of their haversine, so an index on these points returns stores in haversine order.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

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
  is_withdrawn boolean NOT NULL DEFAULT false,
  -- Replaced by every update, so that a server process can tell whether its copy is current.
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  unit_vector cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
  -- The output of buildStoreSearchFields.
  search_city text NOT NULL DEFAULT '',
  locality_words tsvector NOT NULL DEFAULT '',
  search_words tsvector NOT NULL DEFAULT ''
);
CREATE INDEX ON stores USING gist (unit_vector) WHERE NOT is_withdrawn;
CREATE INDEX ON stores USING gin (search_words) WITH (fastupdate = off) WHERE NOT is_withdrawn;

CREATE FUNCTION replace_store_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision = gen_random_uuid();
  RETURN NEW;
END $$;
CREATE TRIGGER replace_store_revision BEFORE UPDATE ON stores
FOR EACH ROW EXECUTE FUNCTION replace_store_revision();
