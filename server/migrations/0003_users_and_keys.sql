CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Empty until the user chooses a name.
  display_name text NOT NULL DEFAULT '',
  taste_prefs text[] NOT NULL DEFAULT '{}',
  favourite_store_id uuid REFERENCES stores,
  tutorial_done boolean NOT NULL DEFAULT false,
  purchase_suggestions_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (favourite_store_id, id);

CREATE TABLE sign_in_challenges (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  key_hash bytea NOT NULL UNIQUE,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'pos', 'ordering', 'metrics')),
  store_id uuid REFERENCES stores,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz
);
