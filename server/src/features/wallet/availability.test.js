import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

test('without a gateway, a shopper is told that paying is not available', async () => {
  const user = await createUser(server);

  const response = await user.post('/wallet/pay-token');

  assert.equal(response.json().message, 'Paying with the app is not available.');
});

test('without a gateway, the POS is told which setting is missing', async () => {
  const response = await server.pos.post('/pos/pay-tokens/verify', { payToken: 'pay_1' });

  assert.equal(response.json().message, 'PAYMENT_GATEWAY_URL is not set on the server');
});

test('without an ordering service, a shopper is told that it is not available', async () => {
  const user = await createUser(server);

  const response = await user.post('/orders/session');

  assert.equal(response.json().message, 'Online shopping is not available.');
});
