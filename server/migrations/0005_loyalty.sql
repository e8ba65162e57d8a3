-- A user has one primary card, issued at sign-up, and the imported cards that they have linked.
CREATE TABLE loyalty_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the account is deleted.
  card_number text UNIQUE,
  -- A keyed digest that outlives card_number, so that the number is never issued or imported again.
  number_hash bytea NOT NULL UNIQUE,
  -- A keyed digest. Only imported cards have a PIN.
  pin_hash bytea,
  user_id uuid REFERENCES users,
  -- Set on a linked card, whose points go to the primary card.
  primary_card_id uuid REFERENCES loyalty_cards,
  -- The sum of the card's ledger_entries.
  points_balance bigint NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL,
  CHECK (primary_card_id IS NULL OR points_balance = 0)
);
CREATE INDEX ON loyalty_cards (user_id);
CREATE UNIQUE INDEX ON loyalty_cards (user_id) WHERE primary_card_id IS NULL;
CREATE INDEX ON loyalty_cards (primary_card_id) WHERE primary_card_id IS NOT NULL;

CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  card_id uuid NOT NULL REFERENCES loyalty_cards,
  kind text NOT NULL CHECK (kind IN ('opening', 'purchase', 'refund', 'redemption', 'release',
    'adjustment', 'transferOut', 'transferIn', 'closure')),
  -- The id of the purchase, refund, redemption, adjustment or card that caused the entry.
  reference_id text NOT NULL,
  points bigint NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (card_id, id),
  UNIQUE (kind, reference_id)
);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only, received %', TG_OP;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

-- Inserts an entry, adds its points to the balance and returns the card that holds the balance. As a
-- function it lets a purchase and its entry be one statement.
CREATE FUNCTION append_ledger_entry(
  card_id uuid, kind text, reference_id text, points bigint, at timestamptz
) RETURNS loyalty_cards LANGUAGE plpgsql AS $$
DECLARE
  card loyalty_cards;
BEGIN
  SELECT * INTO STRICT card FROM loyalty_cards WHERE id = card_id FOR NO KEY UPDATE;
  UPDATE loyalty_cards SET points_balance = points_balance + points, updated_at = at
    WHERE id = coalesce(card.primary_card_id, card.id)
    RETURNING * INTO card;
  INSERT INTO ledger_entries (card_id, kind, reference_id, points, at)
    VALUES (card.id, kind, reference_id, points, at);
  RETURN card;
END $$;

-- Kept apart from the ledger, since a reason is free text and is deleted with the account.
CREATE TABLE points_adjustments (
  id text PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES loyalty_cards,
  points integer NOT NULL,
  reason text NOT NULL,
  api_key_id uuid NOT NULL REFERENCES api_keys
);
CREATE INDEX ON points_adjustments (card_id);
CREATE INDEX ON points_adjustments (api_key_id);

CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  receipt_id text NOT NULL,
  -- The card that was scanned, which may be a linked card.
  card_id uuid NOT NULL REFERENCES loyalty_cards,
  -- A keyed digest of the request, which identifies a replay without storing the card number.
  content_hash bytea NOT NULL,
  at timestamptz(3) NOT NULL,
  -- `at` on the store's wall clock, as printed on the paper receipt.
  store_local_at timestamp NOT NULL,
  amount numeric(10, 2) NOT NULL,
  -- The sum of the lines' discounts.
  discount numeric(14, 2) NOT NULL,
  points bigint NOT NULL,
  refunded_amount numeric(10, 2) NOT NULL DEFAULT 0 CHECK (refunded_amount <= amount),
  refunded_points bigint NOT NULL DEFAULT 0 CHECK (refunded_points <= points),
  payment_id text,
  -- [{ desc, total, ean?, normalizedEan?, qty?, discount? }]. normalizedEan is present where the
  -- catalogue's form of ean differs from the one sent.
  lines jsonb NOT NULL,
  UNIQUE (store_id, receipt_id)
);
-- A card's purchases are each on a different page, so the statement reads only this index.
CREATE INDEX purchases_by_card ON purchases (card_id, at, id)
  INCLUDE (store_id, store_local_at, amount, discount, points, refunded_amount, refunded_points);

CREATE TABLE purchase_refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The store of the purchase.
  store_id uuid NOT NULL REFERENCES stores,
  refund_id text NOT NULL,
  purchase_id uuid NOT NULL REFERENCES purchases,
  amount numeric(10, 2) NOT NULL,
  -- The change of the balance.
  points bigint NOT NULL CHECK (points <= 0),
  UNIQUE (store_id, refund_id)
);
CREATE INDEX ON purchase_refunds (purchase_id);
