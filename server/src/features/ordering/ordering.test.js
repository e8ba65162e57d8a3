import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createStore, createUser } from '../../../testing/factories.js';
import { createCardholder } from '../../../testing/loyalty.js';
import { readInbox } from '../../../testing/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer({ ORDERING_URL: 'https://shop.example/start?lang=en' });
const ordering = await server.createKeyClient('ordering');

async function createSession(user, body) {
  return (await user.post('/orders/session', body)).json();
}

function exchangeToken({ token }) {
  return ordering.post('/ordering/sessions', { token });
}

/** Reports a status at `time`, for an order that by default is the only one of `user`. */
function reportStatus(user, { orderId = user.id, status, time = '10:00' }) {
  return ordering.put(`/ordering/orders/${encodeURIComponent(orderId)}`, {
    userId: user.id,
    fulfilment: 'pickup',
    status,
    updatedAt: `2027-01-11T${time}:00Z`,
  });
}

test('adds the token and orderId to ORDERING_URL', async () => {
  const { token, url } = await createSession(await createUser(server), { orderId: 'A&1' });

  assert.equal(url, `https://shop.example/start?lang=en&token=${token}&orderId=A%261`);
});

test("exchanges a token for the shopper's identity after 59 seconds", async () => {
  const store = await createStore(server, { storeCode: 'ROM01' });
  const user = await createCardholder(server, { favouriteStoreId: store.id });
  const session = await createSession(user);
  server.clock.advanceTime({ seconds: 59 });

  const response = await exchangeToken(session);

  assert.deepEqual(response.json(), {
    userId: user.id,
    email: user.email,
    displayName: 'Anna',
    cardNumber: user.cardNumber,
    favouriteStoreCode: 'ROM01',
  });
});

test('rejects a token after 60 seconds', async () => {
  const session = await createSession(await createUser(server));

  server.clock.advanceTime({ seconds: 60 });

  assert.equal((await exchangeToken(session)).json().code, 'ORDERING_TOKEN_INVALID');
});

test('accepts one of two simultaneous exchanges', async () => {
  const session = await createSession(await createUser(server));

  const responses = await Promise.all([exchangeToken(session), exchangeToken(session)]);

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 404]);
});

test('purges expired tokens', async () => {
  await createSession(await createUser(server));
  server.clock.advanceTime({ seconds: 60 });

  await server.runJob('purgeOrderingTokens');

  assert.deepEqual(await server.db.query('SELECT FROM ordering_tokens'), []);
});

test('a status becomes a notification that opens the order', async () => {
  const user = await createUser(server);

  await reportStatus(user, { orderId: 'A#1', status: 'ready' });

  const [{ kind, title, body, path }] = (await readInbox(user)).items;
  assert.deepEqual(
    { kind, title, body, path },
    {
      kind: 'orders',
      title: 'Your order is ready to collect',
      body: 'Order A#1 is waiting for you in store.',
      path: '/shop?orderId=A%231',
    },
  );
});

test('a repeated status notifies once', async () => {
  const user = await createUser(server);
  await reportStatus(user, { status: 'ready', time: '10:00' });

  await reportStatus(user, { status: 'ready', time: '10:05' });

  assert.equal((await readInbox(user)).items.length, 1);
});

test('ignores a status that is older than the last', async () => {
  const user = await createUser(server);
  await reportStatus(user, { status: 'ready', time: '10:05' });

  const response = await reportStatus(user, { status: 'preparing', time: '10:00' });

  assert.equal(response.json().status, 'ready');
  assert.equal((await readInbox(user)).items.length, 1);
});

test('keeps the later of two statuses with the same time', async () => {
  const user = await createUser(server);
  await reportStatus(user, { status: 'placed' });
  await reportStatus(user, { status: 'ready' });

  const response = await reportStatus(user, { status: 'preparing' });

  assert.equal(response.json().status, 'ready');
});

test('rejects an orderId that belongs to another user', async () => {
  await reportStatus(await createUser(server), { orderId: 'B1', status: 'placed' });

  const response = await reportStatus(await createUser(server), { orderId: 'B1', status: 'ready' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test('rejects a status for an unknown user', async () => {
  const response = await reportStatus({ id: randomUUID() }, { status: 'placed' });

  assert.equal(response.json().code, 'ORDER_USER_NOT_FOUND');
});
