const CARD_COLUMNS = `id, provider_method_id, brand, last4, exp_month, exp_year, is_default,
  is_loyalty_linked`;

/** Returns the opaque name of `userId` at the gateway, which is created on first use. */
export async function ensureCustomerReference(db, userId) {
  const { customerReference } = await db.queryRow(
    `INSERT INTO gateway_customers (user_id) VALUES ($1)
     ON CONFLICT (user_id) DO UPDATE SET user_id = $1
     RETURNING customer_reference`,
    [userId],
  );
  return customerReference;
}

/** Returns the cards of `userId`, oldest first. */
export function listWalletCards(db, userId) {
  return db.query(
    `SELECT ${CARD_COLUMNS} FROM wallet_cards WHERE user_id = $1 ORDER BY sequence_number`,
    [userId],
  );
}

export function findWalletCardByMethod(db, providerMethodId) {
  return db.queryRow('SELECT id FROM wallet_cards WHERE provider_method_id = $1', [
    providerMethodId,
  ]);
}

export function insertWalletCard(db, card) {
  const { userId, providerMethodId, brand, last4, expMonth, expYear, isLoyaltyLinked } = card;
  return db.queryRow(
    `INSERT INTO wallet_cards
       (user_id, provider_method_id, brand, last4, exp_month, exp_year, is_loyalty_linked)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${CARD_COLUMNS}`,
    [userId, providerMethodId, brand, last4, expMonth, expYear, isLoyaltyLinked],
  );
}

/** Uses two statements, because the unique index on the default card is checked row by row. */
export async function updateDefaultCard(transaction, { userId, cardId }) {
  await transaction.query(
    'UPDATE wallet_cards SET is_default = false WHERE user_id = $1 AND is_default',
    [userId],
  );
  return transaction.queryRow(
    `UPDATE wallet_cards SET is_default = true WHERE id = $1 RETURNING ${CARD_COLUMNS}`,
    [cardId],
  );
}

export async function deleteWalletCard(db, cardId) {
  await db.query('DELETE FROM wallet_cards WHERE id = $1', [cardId]);
}
