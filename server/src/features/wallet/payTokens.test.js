import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createUser } from '../../../testing/factories.js';
import { createCardholder, createPurchase } from '../../../testing/loyalty.js';
import {
  addWalletCard,
  createPayToken,
  prepareCheckout,
  startWalletTestServer,
} from '../../../testing/wallet.js';

const server = await startWalletTestServer();

function verifyToken({ payToken }) {
  return server.pos.post('/pos/pay-tokens/verify', { payToken });
}

function readToken({ user, token }) {
  return user.get(`/wallet/pay-tokens/${token.id}`);
}

test('verification returns the loyalty card number', async () => {
  const { user, token } = await prepareCheckout(server);

  assert.equal((await verifyToken(token)).json().cardNumber, user.cardNumber);
});

test('verification does not use the token', async () => {
  const checkout = await prepareCheckout(server);

  await verifyToken(checkout.token);

  assert.equal((await checkout.sendPayment()).json().status, 'approved');
});

test('a token pays after 119 seconds', async () => {
  const checkout = await prepareCheckout(server);

  server.clock.advanceTime({ seconds: 119 });

  assert.equal((await checkout.sendPayment()).json().status, 'approved');
});

test('a token is expired after 120 seconds', async () => {
  const checkout = await prepareCheckout(server);

  server.clock.advanceTime({ seconds: 120 });

  assert.equal((await checkout.sendPayment()).json().code, 'PAY_TOKEN_EXPIRED');
  assert.equal((await readToken(checkout)).json().status, 'expired');
});

test('a new token expires the previous one', async () => {
  const checkout = await prepareCheckout(server);

  await createPayToken(checkout.user);

  assert.equal((await checkout.sendPayment()).json().code, 'PAY_TOKEN_EXPIRED');
});

test('removing the card revokes its token', async () => {
  const checkout = await prepareCheckout(server);

  await checkout.user.delete(`/wallet/cards/${checkout.card.id}`);

  assert.equal((await checkout.sendPayment()).json().code, 'PAY_TOKEN_NOT_FOUND');
});

test('a token for cardId charges that card instead of the default', async () => {
  const checkout = await prepareCheckout(server, { testCard: 'declined' });
  const otherCard = await addWalletCard(checkout.user);

  const { payToken } = await createPayToken(checkout.user, { cardId: otherCard.id });

  assert.equal((await checkout.sendPayment({ payToken })).json().status, 'approved');
});

test('an expired card gets no token', async () => {
  const { user } = await prepareCheckout(server, { expiry: '01/27' });

  server.clock.setTime('2027-02-01T00:00:00Z');

  assert.equal((await user.post('/wallet/pay-token')).json().code, 'WALLET_CARD_EXPIRED');
});

test("another user's card gets no token", async () => {
  const { card } = await prepareCheckout(server);
  const otherUser = await createUser(server);

  const response = await otherUser.post('/wallet/pay-token', { cardId: card.id });

  assert.equal(response.json().code, 'WALLET_CARD_NOT_FOUND');
});

test("returns 404 for the status of another user's token", async () => {
  const { token } = await prepareCheckout(server);

  const response = await readToken({ user: await createUser(server), token });

  assert.equal(response.statusCode, 404);
});

test('the status of a used token has the points of its receipt', async () => {
  const checkout = await prepareCheckout(server);
  const { cardNumber } = (await checkout.sendPayment()).json();

  const purchase = await createPurchase(server, { ...checkout.request, cardNumber });

  const { id, ...payment } = (await readToken(checkout)).json().payment;
  assert.deepEqual(payment, {
    status: 'approved',
    amount: '42.80',
    refundedAmount: '0.00',
    storeName: 'Bilberry Riverside',
    card: { brand: 'Visa', last4: '4242' },
    createdAt: '2027-01-11T10:00:00.000Z',
    purchaseId: purchase.id,
    points: 42,
  });
});

test("a payment reaches the shopper's socket as soon as it is recorded", async (testContext) => {
  const checkout = await prepareCheckout(server);
  const socket = await server.connectSocket(checkout.user.token);
  testContext.after(() => socket.close());

  const [[event]] = await Promise.all([once(socket, 'payment:changed'), checkout.sendPayment()]);

  assert.deepEqual(event, { status: 'pending' });
});

test('a payment can be replayed after its token is purged', async () => {
  const checkout = await prepareCheckout(server);
  await checkout.sendPayment();
  server.clock.advanceTime({ hours: 25 });

  await server.runJob('purgePayTokens');

  assert.equal((await readToken(checkout)).statusCode, 404);
  assert.equal((await checkout.sendPayment()).json().status, 'approved');
});

test("a payment does not reveal a receipt that is on another user's loyalty card", async () => {
  const checkout = await prepareCheckout(server);
  await checkout.sendPayment();
  const { cardNumber } = await createCardholder(server);
  await createPurchase(server, { ...checkout.request, cardNumber });

  const { purchaseId, points } = (await readToken(checkout)).json().payment;

  assert.deepEqual({ purchaseId, points }, { purchaseId: null, points: null });
});

test('a cardId of null selects the default card', async () => {
  const { user, card } = await prepareCheckout(server);

  const token = await createPayToken(user, { cardId: null });

  assert.equal(token.card.id, card.id);
});
