CREATE TABLE lists (
  -- Chosen by the phone, which may create the list offline.
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  -- The name at creation, which identifies a replay. NULL while it equals name.
  initial_name text,
  -- Raised by every change to the name, the members or the items.
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON lists (owner_id);

-- The owner has a row too. Every other member is an editor.
CREATE TABLE list_members (
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (list_id, user_id)
);
CREATE INDEX ON list_members (user_id);

CREATE TABLE list_invites (
  code text PRIMARY KEY,
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON list_invites (list_id);

CREATE TABLE list_items (
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  text text NOT NULL,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 99),
  note text NOT NULL DEFAULT '',
  done boolean NOT NULL DEFAULT false,
  deleted boolean NOT NULL DEFAULT false,
  product_id uuid REFERENCES products,
  promotion_id uuid REFERENCES promotions ON DELETE SET NULL,
  ean text,
  -- For free text, these come from a catalogue match. A product's current values take precedence.
  category text,
  image_url text,
  added_by uuid REFERENCES users ON DELETE SET NULL,
  updated_by uuid REFERENCES users ON DELETE SET NULL,
  -- The timestamps of the first and the winning change, as the phones sent them.
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- The server's time, so that a slow phone cannot shorten the retention of a deleted item.
  deleted_at timestamptz CHECK ((deleted_at IS NOT NULL) = deleted),
  -- Set on a deleted duplicate. Later changes to the duplicate apply to this item.
  merged_into_id uuid,
  PRIMARY KEY (list_id, id)
);
CREATE INDEX ON list_items (product_id) WHERE product_id IS NOT NULL;
CREATE INDEX ON list_items (promotion_id) WHERE promotion_id IS NOT NULL;
CREATE INDEX ON list_items (added_by);
CREATE INDEX ON list_items (updated_by);
CREATE INDEX ON list_items (deleted_at) WHERE deleted_at IS NOT NULL;
