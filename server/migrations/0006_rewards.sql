CREATE TABLE rewards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reward_code text NOT NULL UNIQUE,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  points_cost integer NOT NULL CHECK (points_cost > 0),
  image_url text,
  active boolean NOT NULL
);

CREATE TABLE redemptions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reward_id uuid NOT NULL REFERENCES rewards,
  -- The reward's name and cost when it was redeemed.
  reward_name text NOT NULL,
  points integer NOT NULL,
  redemption_code text NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'confirmed', 'failed')),
  failure_reason text CHECK (failure_reason IN ('cancelled', 'expired', 'unavailable')),
  -- The scan that confirmed the redemption, and the store of its API key, if it has one.
  scan_id text,
  scan_store_id uuid REFERENCES stores,
  at timestamptz(3) NOT NULL,
  expires_at timestamptz NOT NULL,
  settled_at timestamptz,
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL))
);
CREATE INDEX ON redemptions (user_id);
CREATE INDEX ON redemptions (reward_id);
CREATE INDEX ON redemptions (scan_store_id);
CREATE INDEX ON redemptions (expires_at) WHERE status = 'pending';
