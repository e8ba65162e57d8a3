-- A recipe has either the chain's external_id or the owner_id of a user, who alone may see it.
CREATE TABLE recipes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text UNIQUE,
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  servings integer NOT NULL CHECK (servings > 0),
  -- An array of { name, qty, maxQty, unit }.
  ingredients jsonb NOT NULL,
  steps text[] NOT NULL,
  tips text,
  tags text[] NOT NULL,
  -- Only for the chain's recipes. Users' photos are in recipe_photos.
  photo_url text,
  updated_at timestamptz NOT NULL,
  CHECK (num_nonnulls(external_id, owner_id) = 1)
);
CREATE INDEX ON recipes (owner_id) WHERE owner_id IS NOT NULL;

-- id changes with each upload, so that a photo's URL can be cached. Each size is WebP.
CREATE TABLE recipe_photos (
  recipe_id uuid PRIMARY KEY REFERENCES recipes ON DELETE CASCADE,
  id text NOT NULL UNIQUE,
  full_bytes bytea NOT NULL,
  medium_bytes bytea NOT NULL,
  thumbnail_bytes bytea NOT NULL
);

-- The source of each server process's search index. A withdrawn recipe keeps its row, with a null
-- document, so that every process learns of the withdrawal.
CREATE TABLE recipe_search_documents (
  recipe_id uuid PRIMARY KEY,
  publication_number bigint GENERATED ALWAYS AS IDENTITY,
  revision bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  document jsonb
);

CREATE TABLE cookbooks (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  lower_case_name text NOT NULL,
  -- Set by the first rename, so that a replay of the creation is still recognised.
  initial_name text,
  UNIQUE (owner_id, lower_case_name)
);

CREATE TABLE cookbook_recipes (
  cookbook_id uuid REFERENCES cookbooks ON DELETE CASCADE,
  recipe_id uuid REFERENCES recipes ON DELETE CASCADE,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (cookbook_id, recipe_id)
);
CREATE INDEX ON cookbook_recipes (recipe_id);
