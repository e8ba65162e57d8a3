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
