CREATE TABLE ordering_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON ordering_tokens (user_id);

-- The last reported status of each order. The ordering service holds the order itself.
CREATE TABLE orders (
  order_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  fulfilment text NOT NULL CHECK (fulfilment IN ('pickup', 'delivery')),
  status text NOT NULL
    CHECK (status IN ('placed', 'preparing', 'ready', 'dispatched', 'completed', 'cancelled')),
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON orders (user_id);
