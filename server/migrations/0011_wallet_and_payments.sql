-- The payment gateway knows a user only by customer_reference.
CREATE TABLE gateway_customers (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  customer_reference uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE wallet_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  provider_method_id text NOT NULL UNIQUE,
  brand text NOT NULL,
  last4 text NOT NULL CHECK (last4 ~ '^[0-9]{4}$'),
  exp_month integer NOT NULL CHECK (exp_month BETWEEN 1 AND 12),
  exp_year integer NOT NULL,
  is_default boolean NOT NULL DEFAULT false,
  is_loyalty_linked boolean NOT NULL
);
CREATE INDEX ON wallet_cards (user_id);
CREATE UNIQUE INDEX ON wallet_cards (user_id) WHERE is_default;

CREATE TABLE pay_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  card_id uuid NOT NULL REFERENCES wallet_cards ON DELETE CASCADE,
  -- 'expired' is stored when a newer token replaces this one. expires_at applies as well.
  status text NOT NULL DEFAULT 'issued' CHECK (status IN ('issued', 'used', 'expired')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pay_tokens (user_id);
CREATE INDEX ON pay_tokens (card_id);
CREATE UNIQUE INDEX ON pay_tokens (user_id) WHERE status = 'issued';

-- A cancellation that arrives before its payment is a row without token, user or amount.
CREATE TABLE payments (
  -- The idempotency key of the charge at the gateway.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  -- Chosen by the POS.
  payment_id text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'declined', 'cancelled')),
  pay_token_hash bytea UNIQUE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  card_brand text,
  card_last4 text,
  amount numeric(10, 2) CHECK (amount > 0),
  -- The sum of the pending and approved refunds.
  refunded_amount numeric(10, 2) NOT NULL DEFAULT 0 CHECK (refunded_amount BETWEEN 0 AND amount),
  -- True from a cancellation until the gateway has acknowledged the void.
  is_void_pending boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (store_id, payment_id)
);
CREATE INDEX ON payments (user_id, created_at);
CREATE INDEX ON payments (created_at) WHERE status = 'pending' OR is_void_pending;

CREATE TABLE payment_refunds (
  -- The idempotency key of the refund at the gateway.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  charge_key uuid NOT NULL REFERENCES payments,
  -- Chosen by the POS.
  refund_id text NOT NULL,
  amount numeric(10, 2) NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'declined')),
  created_at timestamptz NOT NULL,
  UNIQUE (charge_key, refund_id)
);
CREATE INDEX ON payment_refunds (created_at) WHERE status = 'pending';

-- Finds the receipt of a payment.
CREATE INDEX ON purchases (store_id, payment_id) WHERE payment_id IS NOT NULL;
