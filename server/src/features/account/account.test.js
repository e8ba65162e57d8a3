import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createActiveAccount, findTablesContaining } from '../../../testing/account.js';
import { createUser, readSuccessBody } from '../../../testing/factories.js';
import { createList, syncList } from '../../../testing/lists.js';
import { createCardholder, getPointsBalance, refundPurchase } from '../../../testing/loyalty.js';
import { readInboxBodies } from '../../../testing/notifications.js';
import { postBooking } from '../../../testing/queue.js';
import { waitUntil } from '../../../testing/waitUntil.js';
import { startWalletTestServer } from '../../../testing/wallet.js';

const server = await startWalletTestServer({ ORDERING_URL: 'https://shop.example' });

async function createDeletedAccount() {
  const account = await createActiveAccount(server);
  assert.equal((await account.user.delete('/me')).statusCode, 204);
  return account;
}

async function waitUntilBlockedByLock() {
  const sql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await waitUntil(() => server.db.queryRow(sql));
}

test("the export holds every feature's data", async () => {
  const { user } = await createActiveAccount(server);

  const data = await readSuccessBody(user.get('/me/export'));

  assert.equal(data.profile.email, user.email);
  assert.equal(data.sessions.length, 1);
  assert.equal(data.pointsBalance, 115);
  assert.equal(data.purchases[0].lines[0].desc, 'Groceries');
  assert.equal(data.redemptions[0].points, 500);
  assert.deepEqual(data.lists.map(({ name }) => name).sort(), ['Party', 'Weekly shop']);
  assert.deepEqual(data.listItems.map(({ text }) => text).sort(), ['Balloons', 'Candles']);
  assert.match(data.recipes[0].photo, /^data:image\/webp;base64,/);
  assert.equal(data.cookbooks[0].name, 'Suppers');
  assert.equal(data.savedRecipes.length, 1);
  assert.equal(data.cards[0].last4, '4242');
  assert.equal(data.payments[0].amount, '42.80');
  assert.equal(data.orders[0].status, 'ready');
  assert.equal(data.queueBookings[0].status, 'booked');
  assert.deepEqual(
    data.notifications.map(({ kind }) => kind),
    ['offers', 'orders'],
  );
  assert.deepEqual(data.pushTokens, ['phone-1']);
  assert.equal(data.reviews[0].comment, 'Handy');
});

test("the export holds no credential and no other user's address", async () => {
  const { user, otherUser, checkout } = await createActiveAccount(server);

  const { body } = await user.get('/me/export');

  const secrets = [user.token, checkout.card.providerToken, otherUser.email, 'Hash"'];
  assert.deepEqual(
    secrets.filter((secret) => body.includes(secret)),
    [],
  );
});

test('no table holds the id, address or card numbers after the deletion', async () => {
  const { user, linkedCardNumber } = await createActiveAccount(server);
  const identifiers = [user.id, user.email, user.cardNumber, linkedCardNumber];
  assert.notDeepEqual(await findTablesContaining(server.db, identifiers), []);

  await user.delete('/me');

  assert.deepEqual(await findTablesContaining(server.db, identifiers), []);
});

test('createActiveAccount fills every table that refers to users', async () => {
  const { user } = await createActiveAccount(server);

  const filledNames = await findTablesContaining(server.db, [user.id]);

  const unfilledTables = await server.db.query(
    `SELECT conrelid::regclass::text AS name FROM pg_constraint
     WHERE confrelid = 'users'::regclass AND conrelid <> ALL($1::regclass[])`,
    [filledNames],
  );
  assert.deepEqual(unfilledTables, []);
});

test("the deletion disconnects the user's other phones", async () => {
  const user = await createUser(server);
  const otherPhone = await createUser(server, { email: user.email });
  const disconnection = once(await server.connectSocket(otherPhone.token), 'disconnect');

  await user.delete('/me');

  const [reason] = await disconnection;
  assert.equal(reason, 'io server disconnect');
});

test('the deletion frees a booked slot', async () => {
  const { otherUser, slot } = await createDeletedAccount();

  assert.equal((await postBooking(otherUser, slot)).statusCode, 201);
});

test('the deletion detaches the payment card at the gateway', async () => {
  const { checkout } = await createDeletedAccount();

  await server.runDueJobs();

  assert.equal(server.gateway.ledger.findMethod(checkout.card.providerToken), undefined);
});

test("the user's items stay on another user's list without their name", async () => {
  const { otherUser, otherUserList } = await createDeletedAccount();

  const list = await syncList(otherUser, otherUserList);

  assert.equal(list.items.length, 2);
  assert.doesNotMatch(JSON.stringify([list, await readInboxBodies(otherUser)]), /Anna/);
});

test('the POS can refund the purchase and the payment of a deleted account', async () => {
  const { purchase, checkout } = await createDeletedAccount();

  const responses = [
    await refundPurchase(server.pos, purchase, { amount: '10.00' }),
    await checkout.refundPayment({ amount: '42.80' }),
  ];

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [201, 201],
  );
});

test('signing up again with the same address starts empty', async () => {
  const { user } = await createDeletedAccount();

  const newUser = await createCardholder(server, { email: user.email });

  assert.equal(await getPointsBalance(newUser), 0);
  assert.deepEqual((await readSuccessBody(newUser.get('/purchases'))).items, []);
});

test('the deletion does not deadlock with a transaction that locks a list and then the user', async () => {
  const user = await createUser(server);
  const list = await createList(user);
  let deletion;

  await server.db.runTransaction(async (transaction) => {
    await transaction.query('SELECT FROM lists WHERE id = $1 FOR UPDATE', [list.id]);
    deletion = user.delete('/me').then((response) => response.statusCode);
    await waitUntilBlockedByLock();
    await transaction.query('SELECT FROM users WHERE id = $1 FOR KEY SHARE', [user.id]);
  });

  assert.equal(await deletion, 204);
});
