import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../../testing/factories.js';
import { createPayToken, prepareCheckout, startWalletTestServer } from '../../../testing/wallet.js';

const server = await startWalletTestServer();
const { ledger } = server.gateway;

test('approves a payment and identifies the loyalty card', async () => {
  const checkout = await prepareCheckout(server);

  const response = await checkout.sendPayment();

  assert.equal(response.statusCode, 201);
  assert.equal(response.json().status, 'approved');
  assert.equal(response.json().cardNumber, checkout.user.cardNumber);
});

test('charges the amount in the configured currency', async () => {
  const checkout = await prepareCheckout(server);

  const { chargeKey } = (await checkout.sendPayment({ amount: '7.5' })).json();

  const { amount, currency } = ledger.findCharge(chargeKey);
  assert.deepEqual({ amount, currency }, { amount: '7.50', currency: 'EUR' });
});

test('reports a declined card', async () => {
  const checkout = await prepareCheckout(server, { testCard: 'declined' });

  assert.equal((await checkout.sendPayment()).json().status, 'declined');
});

test('charges once for ten simultaneous copies of a request', async () => {
  const checkout = await prepareCheckout(server);
  const previousChargeCount = ledger.listCharges().length;

  const responses = await Promise.all(Array.from({ length: 10 }, () => checkout.sendPayment()));

  assert.equal(responses.filter((response) => response.statusCode === 200).length, 9);
  assert.equal(ledger.listCharges().length - previousChargeCount, 1);
});

test('charges once when two checkouts scan one token at once', async () => {
  const checkout = await prepareCheckout(server);
  const previousChargeCount = ledger.listCharges().length;

  const responses = await Promise.all(
    ['pos-1', 'pos-2'].map((paymentId) => checkout.sendPayment({ paymentId })),
  );

  const outcomes = responses.map((response) => response.json().code ?? response.json().status);
  assert.deepEqual(outcomes.sort(), ['PAY_TOKEN_USED', 'approved']);
  assert.equal(ledger.listCharges().length - previousChargeCount, 1);
});

test('rejects a replay with another amount', async () => {
  const checkout = await prepareCheckout(server);
  await checkout.sendPayment();

  const response = await checkout.sendPayment({ amount: '42.81' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test('rejects a replay with another payToken', async () => {
  const checkout = await prepareCheckout(server);
  await checkout.sendPayment();
  const { payToken } = await createPayToken(checkout.user);

  assert.equal((await checkout.sendPayment({ payToken })).json().code, 'IDEMPOTENCY_CONFLICT');
});

test('accepts the same paymentId from two stores', async () => {
  await (await prepareCheckout(server)).sendPayment({ paymentId: '1' });

  const response = await (await prepareCheckout(server)).sendPayment({ paymentId: '1' });

  assert.equal(response.statusCode, 201);
});

test('rejects an amount of zero', async () => {
  const checkout = await prepareCheckout(server);

  const response = await checkout.sendPayment({ amount: '0.00' });

  assert.equal(response.json().message, 'amount must be at least "0.01", received "0.00"');
});

test('rejects an unknown storeCode', async () => {
  const checkout = await prepareCheckout(server);

  assert.equal((await checkout.sendPayment({ storeCode: 'NONE' })).json().code, 'STORE_NOT_FOUND');
});

test("another store's key can neither read nor cancel a payment", async () => {
  const checkout = await prepareCheckout(server);
  await checkout.sendPayment();

  const otherPos = await server.createKeyClient('pos', (await createStore(server)).storeCode);

  assert.equal((await checkout.readPayment(otherPos)).statusCode, 403);
  assert.equal((await checkout.cancelPayment(otherPos)).statusCode, 403);
});

test('a cancellation that arrives first prevents the charge', async () => {
  const checkout = await prepareCheckout(server);
  await checkout.cancelPayment();

  const payment = (await checkout.sendPayment()).json();

  assert.equal(payment.status, 'cancelled');
  assert.equal(ledger.findCharge(payment.chargeKey), undefined);
});

test('cancelling an approved payment voids its charge', async () => {
  const checkout = await prepareCheckout(server);
  const { chargeKey } = (await checkout.sendPayment()).json();

  await checkout.cancelPayment();
  await server.runDueJobs();

  assert.equal(ledger.findCharge(chargeKey).status, 'voided');
});

test('cancelling a declined payment leaves it declined', async () => {
  const checkout = await prepareCheckout(server, { testCard: 'declined' });
  await checkout.sendPayment();

  assert.equal((await checkout.cancelPayment()).json().status, 'declined');
});
