CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The output of normalizeEan: 8 or 13 digits.
  ean text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  brand text NOT NULL DEFAULT '',
  category text,
  image_url text,
  -- A withdrawn product is hidden from search. List items and promotions still refer to it.
  is_withdrawn boolean NOT NULL DEFAULT false,
  -- The output of buildSearchKeys.
  search_keys tsvector NOT NULL DEFAULT ''
);
-- Every search scans the pending list, which an import keeps full. The default limit is 4096 kB.
CREATE INDEX products_search_keys ON products USING gin (search_keys)
  WITH (gin_pending_list_limit = 1024) WHERE NOT is_withdrawn;

-- Every word that a name or brand has had. Typos are corrected against it.
CREATE TABLE product_words (word text COLLATE "C" PRIMARY KEY);
