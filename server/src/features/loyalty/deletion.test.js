import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../../testing/factories.js';
import {
  buildReceipt,
  createCardholder,
  createImportedCard,
  createPurchase,
  importCard,
  linkCard,
  refundPurchase,
} from '../../../testing/loyalty.js';
import { startTestServer } from '../../../testing/testServer.js';
import { hashCardNumber } from './digests.js';
import { insertLoyaltyCard } from './queries.js';

const server = await startTestServer();
const { storeCode } = await createStore(server);

/** Deletes an account that has a `linkedCard` and a purchase of 10.00. */
async function createDeletedAccount() {
  const user = await createCardholder(server);
  const linkedCard = await createImportedCard(server, { pointsBalance: 300 });
  await linkCard(user, linkedCard);
  const receipt = buildReceipt(server, { storeCode, cardNumber: user.cardNumber });
  await createPurchase(server, receipt);
  assert.equal((await user.delete('/me')).statusCode, 204);
  return { cardNumber: user.cardNumber, linkedCard, receipt };
}

test('erases both card numbers', async () => {
  const { cardNumber, linkedCard } = await createDeletedAccount();

  const rows = await server.db.query('SELECT id FROM loyalty_cards WHERE card_number IN ($1, $2)', [
    cardNumber,
    linkedCard.cardNumber,
  ]);

  assert.deepEqual(rows, []);
});

test('recognises the replay of an unlinked purchase', async () => {
  const { receipt } = await createDeletedAccount();

  const response = await server.pos.post('/pos/purchases', receipt);

  assert.equal(response.statusCode, 200);
});

test('refunds an unlinked purchase', async () => {
  const { receipt } = await createDeletedAccount();

  const response = await refundPurchase(server.pos, receipt, { amount: '10.00' });

  assert.equal(response.statusCode, 201);
});

test('rejects a new purchase with the deleted number', async () => {
  const { receipt } = await createDeletedAccount();

  const response = await server.pos.post('/pos/purchases', { ...receipt, receiptId: 'new' });

  assert.equal(response.json().code, 'LOYALTY_CARD_NOT_FOUND');
});

test('rejects the import of a deleted number', async () => {
  const { linkedCard } = await createDeletedAccount();

  const { errors } = await importCard(server, linkedCard);

  assert.match(errors[0].message, /^cardNumber must not belong to a deleted account/);
});

test('never issues a deleted number again', async () => {
  const { cardNumber } = await createDeletedAccount();
  const numberHash = hashCardNumber(server.context.config, cardNumber);

  const card = await insertLoyaltyCard(server.db, {
    cardNumber,
    numberHash,
    now: server.clock.now(),
  });

  assert.equal(card, undefined);
});

test('keeps every balance equal to the sum of its ledger entries', async () => {
  const { receipt } = await createDeletedAccount();
  await refundPurchase(server.pos, receipt, { amount: '3.00' });

  const unbalancedCards = await server.db.query(
    `SELECT id FROM loyalty_cards card WHERE points_balance <>
       (SELECT coalesce(sum(points), 0) FROM ledger_entries WHERE card_id = card.id)`,
  );

  assert.deepEqual(unbalancedCards, []);
});
