/** Returns the new row, or undefined if `cardNumber` is in use. */
export function insertLoyaltyCard(db, { cardNumber, userId, now }) {
  return db.queryRow(
    `INSERT INTO loyalty_cards (card_number, user_id, updated_at) VALUES ($1, $2, $3)
     ON CONFLICT (card_number) DO NOTHING
     RETURNING id`,
    [cardNumber, userId, now],
  );
}
