CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  promotion_code text NOT NULL UNIQUE,
  product_id uuid REFERENCES products,
  label text NOT NULL,
  price numeric(10, 2) NOT NULL,
  was_price numeric(10, 2),
  valid_from date NOT NULL,
  valid_to date NOT NULL CHECK (valid_to >= valid_from),
  -- NULL means every store.
  store_ids uuid[],
  tags text[] NOT NULL DEFAULT '{}',
  is_withdrawn boolean NOT NULL DEFAULT false
);
CREATE INDEX ON promotions (product_id);
CREATE INDEX ON promotions (valid_to) WHERE store_ids IS NULL;
CREATE INDEX ON promotions USING gin (store_ids);

CREATE TABLE flyers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  flyer_code text NOT NULL UNIQUE,
  title text NOT NULL,
  valid_from date NOT NULL,
  valid_to date NOT NULL CHECK (valid_to >= valid_from),
  -- NULL means every store.
  store_ids uuid[],
  -- NULL means the first page.
  cover_image_url text,
  -- [{ imageUrl, hotspots: [{ x, y, w, h, promotionId, promotionCode }] }]
  pages jsonb NOT NULL,
  -- The distinct promotionId values of pages.
  promotion_ids uuid[] NOT NULL,
  is_withdrawn boolean NOT NULL DEFAULT false
);
CREATE INDEX ON flyers (valid_to) WHERE store_ids IS NULL;
CREATE INDEX ON flyers USING gin (store_ids);

-- Finds the time zone that decides the date for a shopper without a store.
CREATE INDEX ON stores (timezone) WHERE NOT is_withdrawn;
