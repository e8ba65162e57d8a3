const CARD_COLUMNS = 'id, card_number, user_id, primary_card_id, points_balance, updated_at';

/** Returns the new row, or undefined if `cardNumber` is in use or ever was. */
export function insertLoyaltyCard(db, { cardNumber, numberHash, userId, now }) {
  return db.queryRow(
    `INSERT INTO loyalty_cards (card_number, number_hash, user_id, updated_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [cardNumber, numberHash, userId, now],
  );
}

export function findLoyaltyCardByNumber(db, cardNumber) {
  return db.queryRow(`SELECT ${CARD_COLUMNS} FROM loyalty_cards WHERE card_number = $1`, [
    cardNumber,
  ]);
}

/** Returns the primary card of `userId`, with its `linkedCardNumbers`. */
export function findLoyaltyCardByUser(db, userId) {
  return db.queryRow(
    `SELECT ${CARD_COLUMNS},
       ARRAY(SELECT card_number FROM loyalty_cards WHERE primary_card_id = card.id ORDER BY 1)
         AS linked_card_numbers
     FROM loyalty_cards card WHERE user_id = $1 AND primary_card_id IS NULL`,
    [userId],
  );
}

/** Returns the card `primaryCardId`, followed by the cards that are linked to it. */
export function listCardGroup(db, primaryCardId) {
  return db.query(
    `SELECT ${CARD_COLUMNS} FROM loyalty_cards WHERE id = $1 OR primary_card_id = $1
     ORDER BY primary_card_id NULLS FIRST, card_number`,
    [primaryCardId],
  );
}

export function lockImportedCard(db, cardNumber) {
  return db.queryRow(
    `SELECT ${CARD_COLUMNS}, pin_hash FROM loyalty_cards
     WHERE card_number = $1 AND pin_hash IS NOT NULL
     FOR NO KEY UPDATE`,
    [cardNumber],
  );
}

export async function updateCardOwner(db, { cardId, userId, primaryCardId }) {
  await db.query('UPDATE loyalty_cards SET user_id = $2, primary_card_id = $3 WHERE id = $1', [
    cardId,
    userId,
    primaryCardId,
  ]);
}

/** Removes the number, PIN and owner from each card of `userId`, and returns the cards. */
export function anonymizeLoyaltyCards(db, userId) {
  return db.query(
    `UPDATE loyalty_cards SET card_number = NULL, pin_hash = NULL, user_id = NULL
     WHERE user_id = $1
     RETURNING ${CARD_COLUMNS}`,
    [userId],
  );
}
