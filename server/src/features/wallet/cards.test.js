import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../../testing/factories.js';
import {
  addWalletCard,
  createProviderToken,
  startWalletTestServer,
} from '../../../testing/wallet.js';

const server = await startWalletTestServer();

async function listCards(user) {
  return (await user.get('/wallet/cards')).json().items;
}

async function listDefaultFlags(user) {
  return (await listCards(user)).map((card) => card.isDefault);
}

test('takes the card details from the gateway, not from the request', async () => {
  const user = await createUser(server);
  const form = { testCard: 'loyaltyLinked', expiry: '03/31' };
  const providerToken = await createProviderToken(user, form);

  const response = await user.post('/wallet/cards', { providerToken, last4: '9999' });

  const { id, ...card } = response.json();
  assert.equal(response.statusCode, 201);
  assert.deepEqual(card, {
    brand: 'Bilberry Card',
    last4: '4444',
    expMonth: 3,
    expYear: 2031,
    isDefault: true,
    isLoyaltyLinked: true,
    isExpired: false,
  });
});

test("rejects another user's provider token", async () => {
  const providerToken = await createProviderToken(await createUser(server));
  const otherUser = await createUser(server);

  const response = await otherUser.post('/wallet/cards', { providerToken });

  assert.equal(response.json().code, 'PROVIDER_TOKEN_INVALID');
});

test('stores one card for a provider token that is sent twice at once', async () => {
  const user = await createUser(server);
  const providerToken = await createProviderToken(user);

  const responses = await Promise.all(
    [1, 2].map(() => user.post('/wallet/cards', { providerToken })),
  );

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 201]);
  assert.deepEqual(await listDefaultFlags(user), [true]);
});

test('makes only the first of two simultaneous cards the default', async () => {
  const user = await createUser(server);

  await Promise.all([addWalletCard(user), addWalletCard(user)]);

  assert.deepEqual(await listDefaultFlags(user), [true, false]);
});

test('changes the default card', async () => {
  const user = await createUser(server);
  await addWalletCard(user);
  const secondCard = await addWalletCard(user);

  await user.put('/wallet/default-card', { cardId: secondCard.id });

  assert.deepEqual(await listDefaultFlags(user), [false, true]);
});

test('promotes an unexpired card when the default is removed', async () => {
  const user = await createUser(server);
  const defaultCard = await addWalletCard(user);
  await addWalletCard(user);
  await addWalletCard(user, { expiry: '01/27' });
  server.clock.setTime('2027-02-01T00:00:00Z');

  await user.delete(`/wallet/cards/${defaultCard.id}`);

  assert.deepEqual(await listDefaultFlags(user), [true, false]);
});

test('replaces an expired default with a new card', async () => {
  const user = await createUser(server);
  await addWalletCard(user, { expiry: '01/27' });
  server.clock.setTime('2027-02-01T00:00:00Z');

  await addWalletCard(user);

  assert.deepEqual(await listDefaultFlags(user), [false, true]);
});

test('flags a card after its expiry month', async () => {
  const user = await createUser(server);
  await addWalletCard(user, { expiry: '01/27' });

  server.clock.setTime('2027-02-01T00:00:00Z');

  assert.equal((await listCards(user))[0].isExpired, true);
});

test('rejects a card that has already expired', async () => {
  const user = await createUser(server);
  const providerToken = await createProviderToken(user, { expiry: '12/26' });

  const response = await user.post('/wallet/cards', { providerToken });

  assert.equal(response.json().code, 'WALLET_CARD_EXPIRED');
});

test('detaches a card that it has refused', async () => {
  const user = await createUser(server);
  const providerToken = await createProviderToken(user, { expiry: '12/26' });

  await user.post('/wallet/cards', { providerToken });
  await server.runDueJobs();

  assert.equal(server.gateway.ledger.findMethod(providerToken), undefined);
});

test('rejects an eleventh card', async () => {
  const user = await createUser(server);
  const providerToken = await createProviderToken(user);
  await Promise.all(Array.from({ length: 10 }, () => addWalletCard(user)));

  const response = await user.post('/wallet/cards', { providerToken });

  assert.equal(response.json().code, 'WALLET_FULL');
});

test('detaches a removed card once the gateway is available again', async () => {
  const user = await createUser(server);
  const card = await addWalletCard(user);
  server.gateway.setFault('unavailable');
  await user.delete(`/wallet/cards/${card.id}`);

  server.gateway.setFault();
  await server.runDueJobs();

  assert.equal(server.gateway.ledger.findMethod(card.providerToken), undefined);
});

test("returns 404 for the removal of another user's card", async () => {
  const card = await addWalletCard(await createUser(server));
  const otherUser = await createUser(server);

  const response = await otherUser.delete(`/wallet/cards/${card.id}`);

  assert.equal(response.statusCode, 404);
});

test('rejects a returnUrl on another website', async () => {
  const user = await createUser(server);

  const response = await user.post('/wallet/card-setups', { returnUrl: 'https://other.example/' });

  assert.equal(response.json().details.parameter, 'returnUrl');
});

test('reports an unavailable gateway when a card setup starts', async (testContext) => {
  const user = await createUser(server);
  testContext.mock.method(server.context.log, 'error', () => {});
  server.gateway.setFault('unavailable');

  const response = await user.post('/wallet/card-setups', { returnUrl: 'bilberry://wallet' });

  assert.equal(response.json().code, 'PAYMENT_GATEWAY_UNAVAILABLE');
});

test('recognises a replayed provider token while the gateway is unavailable', async () => {
  const user = await createUser(server);
  const { providerToken } = await addWalletCard(user);
  server.gateway.setFault('unavailable');

  const response = await user.post('/wallet/cards', { providerToken });

  assert.equal(response.statusCode, 200);
});
