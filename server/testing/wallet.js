import { randomUUID } from 'node:crypto';
import { after, beforeEach } from 'node:test';
import { startPaymentGateway } from '../../dev/paymentGateway/server.js';
import { submitCardForm } from '../../dev/paymentGateway/testCards.js';
import { createStore, readSuccessBody } from './factories.js';
import { createCardholder } from './loyalty.js';
import { startTestServer } from './testServer.js';

/** Starts a test server whose production client calls the fake payment gateway, `server.gateway`. */
export async function startWalletTestServer(settings) {
  const gateway = await startPaymentGateway();
  beforeEach(() => gateway.setFault());
  after(() => gateway.close());
  return { ...(await startTestServer({ ...gateway.settings, ...settings })), gateway };
}

/** Completes the hosted page with the optional `{ testCard, expiry }` and returns its token. */
export async function createProviderToken(user, form) {
  const returnUrl = 'bilberry://wallet';
  const { url } = await readSuccessBody(user.post('/wallet/card-setups', { returnUrl }));
  return submitCardForm(url, form);
}

export async function addWalletCard(user, form) {
  const providerToken = await createProviderToken(user, form);
  const card = await readSuccessBody(user.post('/wallet/cards', { providerToken }));
  return { ...card, providerToken };
}

export function createPayToken(user, body) {
  return readSuccessBody(user.post('/wallet/pay-token', body));
}

/**
 * Creates a store and a `user` who shows a pay `token` for the card of `form`. `request` is a body
 * for POST /pos/payments, and the methods send the POS requests for it and return the response.
 */
export async function prepareCheckout(server, form) {
  const { storeCode } = await createStore(server);
  const user = await createCardholder(server);
  const card = await addWalletCard(user, form);
  const token = await createPayToken(user);
  const request = { paymentId: randomUUID(), storeCode, payToken: token.payToken, amount: '42.80' };
  const path = `/pos/payments/${request.paymentId}`;
  return {
    user,
    card,
    token,
    request,
    sendPayment: (fields) => server.pos.post('/pos/payments', { ...request, ...fields }),
    readPayment: (pos = server.pos) => pos.get(`${path}?storeCode=${storeCode}`),
    cancelPayment: (pos = server.pos) => pos.post(`${path}/cancel`, { storeCode }),
    refundPayment: (fields, pos = server.pos) =>
      pos.post(`${path}/refunds`, { refundId: randomUUID(), storeCode, ...fields }),
  };
}
