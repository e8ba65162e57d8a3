import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../../testing/factories.js';
import { prepareCheckout, startWalletTestServer } from '../../../testing/wallet.js';
import { exportWalletData } from '../wallet/accountService.js';

const server = await startWalletTestServer();
const { ledger, setFault } = server.gateway;

/** Returns a checkout with the `chargeKey` of its approved payment of 42.80. */
async function createApprovedPayment() {
  const checkout = await prepareCheckout(server);
  return { ...checkout, chargeKey: (await checkout.sendPayment()).json().chargeKey };
}

test('returns part of a payment to the card', async () => {
  const checkout = await createApprovedPayment();

  const response = await checkout.refundPayment({ refundId: 'R1', amount: '2.80' });

  assert.deepEqual(response.json(), { refundId: 'R1', status: 'approved', amount: '2.80' });
  assert.equal(ledger.findCharge(checkout.chargeKey).refundedAmount, '2.80');
});

test('recognises the replay of a full refund', async () => {
  const checkout = await createApprovedPayment();
  await checkout.refundPayment({ refundId: 'R1', amount: '42.80' });

  const response = await checkout.refundPayment({ refundId: 'R1', amount: '42.8' });

  assert.equal(response.statusCode, 200);
});

test('rejects a replayed refundId with another amount', async () => {
  const checkout = await createApprovedPayment();
  await checkout.refundPayment({ refundId: 'R1', amount: '1.00' });

  const response = await checkout.refundPayment({ refundId: 'R1', amount: '2.00' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test('simultaneous refunds cannot exceed the payment', async () => {
  const checkout = await createApprovedPayment();

  const responses = await Promise.all(
    [1, 2, 3].map(() => checkout.refundPayment({ amount: '20' })),
  );

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [201, 201, 409]);
});

test('rejects a refund of a cancelled payment', async () => {
  const checkout = await createApprovedPayment();
  await checkout.cancelPayment();

  const response = await checkout.refundPayment({ amount: '1.00' });

  assert.equal(response.json().code, 'PAYMENT_NOT_APPROVED');
});

test('rejects the cancellation of a refunded payment', async () => {
  const checkout = await createApprovedPayment();
  await checkout.refundPayment({ amount: '1.00' });

  assert.equal((await checkout.cancelPayment()).json().code, 'PAYMENT_REFUNDED');
});

test("another store's key may refund a payment", async () => {
  const checkout = await createApprovedPayment();
  const otherPos = await server.createKeyClient('pos', (await createStore(server)).storeCode);

  assert.equal((await checkout.refundPayment({ amount: '1.00' }, otherPos)).statusCode, 201);
});

test('the job completes a refund whose response was lost, without paying it twice', async () => {
  const checkout = await createApprovedPayment();
  const refund = { refundId: 'R1', amount: '10.00' };
  setFault('dropResponse');
  assert.equal((await checkout.refundPayment(refund)).json().status, 'pending');

  setFault();
  server.clock.advanceTime({ seconds: 10 });
  await server.runDueJobs();

  assert.equal((await checkout.refundPayment(refund)).json().status, 'approved');
  assert.equal(ledger.findCharge(checkout.chargeKey).refundedAmount, '10.00');
});

test('a declined refund releases its amount', async (testContext) => {
  const checkout = await createApprovedPayment();
  testContext.mock.method(ledger, 'createRefund', () => ({ status: 'declined' }));

  const response = await checkout.refundPayment({ amount: '10.00' });

  assert.equal(response.json().status, 'declined');
  assert.equal((await checkout.readPayment()).json().refundedAmount, '0.00');
});

test('an unlinked payment replays without a card number', async () => {
  const checkout = await createApprovedPayment();

  await checkout.user.delete('/me');

  const { status, cardNumber } = (await checkout.sendPayment()).json();
  assert.deepEqual({ status, cardNumber }, { status: 'approved', cardNumber: null });
});

test('an unlinked payment can be refunded after its card is detached', async () => {
  const checkout = await createApprovedPayment();

  await checkout.user.delete('/me');
  await server.runDueJobs();

  assert.equal(ledger.findMethod(checkout.card.providerToken), undefined);
  assert.equal((await checkout.refundPayment({ amount: '42.80' })).json().status, 'approved');
});

test("the export has the user's cards and payments", async () => {
  const { user } = await createApprovedPayment();

  const { cards, payments } = await exportWalletData(server.db, user.id);

  assert.deepEqual([cards[0].last4, payments[0].amount], ['4242', '42.80']);
});
