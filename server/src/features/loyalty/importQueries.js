/** Inserts each of `cards` whose number was never in use, with its opening ledger entry. */
export async function insertImportedCards(db, { cards, now }) {
  await db.query(
    `WITH card AS (
       INSERT INTO loyalty_cards (card_number, number_hash, pin_hash, points_balance, updated_at)
       SELECT *, $5 FROM unnest($1::text[], $2::bytea[], $3::bytea[], $4::bigint[])
       ON CONFLICT DO NOTHING
       RETURNING id, points_balance
     )
     INSERT INTO ledger_entries (card_id, kind, reference_id, points, at)
     SELECT id, 'opening', id, points_balance, $5 FROM card`,
    [
      cards.map((card) => card.cardNumber),
      cards.map((card) => card.numberHash),
      cards.map((card) => card.pinHash),
      cards.map((card) => card.pointsBalance),
      now,
    ],
  );
}

/** Returns `{ cardNumber, openingBalance }`; the balance is null for a card that the app issued. */
export function listOpeningBalances(db, cardNumbers) {
  return db.query(
    `SELECT card_number,
       (SELECT points FROM ledger_entries WHERE kind = 'opening' AND reference_id = card.id::text)
         AS opening_balance
     FROM loyalty_cards card WHERE card_number = ANY($1)`,
    [cardNumbers],
  );
}

export async function updatePinHashes(db, cards) {
  await db.query(
    `UPDATE loyalty_cards SET pin_hash = new_hash
     FROM unnest($1::text[], $2::bytea[]) AS imported (imported_number, new_hash)
     WHERE card_number = imported_number AND pin_hash <> new_hash`,
    [cards.map((card) => card.cardNumber), cards.map((card) => card.pinHash)],
  );
}
