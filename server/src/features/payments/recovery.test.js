import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepareCheckout, startWalletTestServer } from '../../../testing/wallet.js';
import { createPaymentGateway } from '../../clients/paymentGateway.js';

const server = await startWalletTestServer({ LOG_LEVEL: 'silent' });
const { ledger, setFault } = server.gateway;
const { paymentGateway, config } = server.context;
const { createCharge } = paymentGateway;

/** Sends a payment while the gateway has `fault`, and returns its checkout. */
async function createPendingPayment(fault, form) {
  const checkout = await prepareCheckout(server, form);
  setFault(fault);
  const { status } = (await checkout.sendPayment()).json();
  setFault();
  assert.equal(status, 'pending');
  return checkout;
}

async function runJobsAfter(duration) {
  server.clock.advanceTime(duration);
  await server.runDueJobs();
}

async function readStatuses(checkout) {
  const { status, chargeKey } = (await checkout.readPayment()).json();
  return { payment: status, charge: ledger.findCharge(chargeKey)?.status };
}

test('the client stops waiting after PAYMENT_GATEWAY_TIMEOUT_MS', async () => {
  const { card } = await prepareCheckout(server, { testCard: 'timeoutBeforeCharge' });
  const client = createPaymentGateway({ ...config, PAYMENT_GATEWAY_TIMEOUT_MS: 100 });

  const charge = { chargeKey: 'key-1', providerMethodId: card.providerToken, amount: '1.00' };

  await assert.rejects(client.createCharge(charge), { name: 'TimeoutError' });
});

test('a response outside the contract leaves the payment pending', async (testContext) => {
  const checkout = await prepareCheckout(server);
  testContext.mock.method(ledger, 'createCharge', () => ({ status: 'ok' }));

  assert.equal((await checkout.sendPayment()).json().status, 'pending');
});

test('the job approves a payment whose response was lost', async () => {
  const checkout = await createPendingPayment('dropResponse');

  await runJobsAfter({ seconds: 10 });

  assert.deepEqual(await readStatuses(checkout), { payment: 'approved', charge: 'approved' });
});

test('the job declines a payment whose refusal was lost', async () => {
  const checkout = await createPendingPayment('dropResponse', { testCard: 'declined' });

  await runJobsAfter({ seconds: 10 });

  assert.deepEqual(await readStatuses(checkout), { payment: 'declined', charge: 'declined' });
});

test('the job cancels a payment that never reached the gateway', async () => {
  const checkout = await createPendingPayment('unavailable');

  await runJobsAfter({ seconds: 10 });

  assert.deepEqual(await readStatuses(checkout), { payment: 'cancelled', charge: 'voided' });
});

test('the job leaves a payment alone while its request may still be waiting', async () => {
  const checkout = await createPendingPayment('unavailable');

  await server.runJob('requeuePaymentJobs');
  await runJobsAfter({ seconds: 9 });

  assert.deepEqual(await readStatuses(checkout), { payment: 'pending', charge: undefined });
});

test('the job voids an approval that was unknown for two minutes', async () => {
  const checkout = await createPendingPayment('dropResponse');

  await runJobsAfter({ minutes: 2 });

  assert.deepEqual(await readStatuses(checkout), { payment: 'cancelled', charge: 'voided' });
});

test('a replay of a pending payment does not charge', async () => {
  const checkout = await createPendingPayment('unavailable');

  await checkout.sendPayment();

  assert.deepEqual(await readStatuses(checkout), { payment: 'pending', charge: undefined });
});

test('cancelling a pending payment voids its charge without delay', async () => {
  const checkout = await createPendingPayment('dropResponse');

  await checkout.cancelPayment();
  await server.runDueJobs();

  assert.deepEqual(await readStatuses(checkout), { payment: 'cancelled', charge: 'voided' });
});

test('a void is retried after a gateway outage', async () => {
  const checkout = await createPendingPayment('dropResponse');
  setFault('unavailable');
  await checkout.cancelPayment();
  await runJobsAfter({ seconds: 10 });

  setFault();
  await runJobsAfter({ minutes: 1 });

  assert.deepEqual(await readStatuses(checkout), { payment: 'cancelled', charge: 'voided' });
});

test('an approval does not overwrite a cancellation made during the call', async (testContext) => {
  const checkout = await prepareCheckout(server);
  testContext.mock.method(paymentGateway, 'createCharge', async (request) => {
    const charge = await createCharge(request);
    await checkout.cancelPayment();
    return charge;
  });

  const response = await checkout.sendPayment();
  await server.runDueJobs();

  assert.equal(response.json().status, 'cancelled');
  assert.deepEqual(await readStatuses(checkout), { payment: 'cancelled', charge: 'voided' });
});

test('a charge that reaches the gateway after its void takes no money', async (testContext) => {
  const checkout = await prepareCheckout(server);
  testContext.mock.method(paymentGateway, 'createCharge', async (request) => {
    await checkout.cancelPayment();
    await server.runDueJobs();
    return createCharge(request);
  });

  await checkout.sendPayment();

  assert.deepEqual(await readStatuses(checkout), { payment: 'cancelled', charge: 'voided' });
});

test('the schedule recovers a payment whose job is locked by a killed worker', async () => {
  const checkout = await createPendingPayment('dropResponse');
  await server.db.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = $1, locked_by = 'killed-worker'`,
    [server.clock.now()],
  );
  server.clock.advanceTime({ minutes: 1 });

  await server.runJob('requeuePaymentJobs');
  await server.runDueJobs();

  assert.deepEqual(await readStatuses(checkout), { payment: 'approved', charge: 'approved' });
});
