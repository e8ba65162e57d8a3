import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCardholder, getPointsBalance } from '../../../testing/loyalty.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

function adjustPoints({ cardNumber }, fields) {
  const adjustment = { points: 25, reason: 'Card not scanned', ...fields };
  return server.admin.post(`/admin/loyalty-cards/${cardNumber}/adjustments`, adjustment);
}

test('issues a 13-digit card with the configured prefix at sign-up', async () => {
  const { cardNumber } = await createCardholder(server);

  assert.match(cardNumber, /^299\d{10}$/);
});

test('shows the back office the reason and API key of an adjustment', async () => {
  const user = await createCardholder(server);
  await adjustPoints(user, { id: 'A1' });

  const response = await server.admin.get(`/admin/loyalty-cards/${user.cardNumber}`);

  const [{ points, reason, apiKeyName }] = response.json().items;
  assert.deepEqual([points, reason, apiKeyName], [25, 'Card not scanned', 'test']);
});

test("omits the reason from the shopper's ledger", async () => {
  const user = await createCardholder(server, { pointsBalance: 25 });

  const { items } = (await user.get('/loyalty/ledger')).json();

  assert.deepEqual(Object.keys(items[0]), ['id', 'kind', 'points', 'at']);
});

test('applies a replayed adjustment once', async () => {
  const user = await createCardholder(server);
  await adjustPoints(user, { id: 'A2' });

  const response = await adjustPoints(user, { id: 'A2' });

  assert.equal(response.statusCode, 200);
  assert.equal(await getPointsBalance(user), 25);
});

test('rejects a used adjustment id for another card', async () => {
  await adjustPoints(await createCardholder(server), { id: 'A3' });

  const response = await adjustPoints(await createCardholder(server), { id: 'A3' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test('rejects an adjustment with a blank reason', async () => {
  const response = await adjustPoints(await createCardholder(server), { id: 'A4', reason: ' ' });

  assert.equal(response.json().details.parameter, 'reason');
});

test('pages the ledger', async () => {
  const user = await createCardholder(server);
  await Promise.all(
    Array.from({ length: 52 }, (_, index) => adjustPoints(user, { id: `P${index}` })),
  );

  const { nextCursor } = (await user.get('/loyalty/ledger')).json();
  const response = await user.get(`/loyalty/ledger?cursor=${nextCursor}`);

  assert.equal(response.json().items.length, 2);
});

test('refuses to update ledger entries', async () => {
  await assert.rejects(server.db.query('UPDATE ledger_entries SET points = 0'), /append-only/);
});

test("rejects the adjustment id of a deleted account's card", async () => {
  const user = await createCardholder(server);
  await adjustPoints(user, { id: 'A5' });
  await user.delete('/me');

  const response = await adjustPoints(await createCardholder(server), { id: 'A5' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});
