CREATE TABLE loyalty_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  card_number text NOT NULL UNIQUE,
  user_id uuid UNIQUE REFERENCES users,
  points_balance integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL
);
