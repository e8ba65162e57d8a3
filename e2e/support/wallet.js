import { randomUUID } from 'node:crypto';
import { submitCardForm } from '@bilberry/dev/paymentGateway/testCards.js';
import { pressButton } from './actions.js';
import { decodeBarcode } from './barcodes.js';

/** Saves a card for `shopper` through the API. `form` is `{ testCard?, expiry? }`. */
export async function addWalletCard(shopper, form) {
  const { url } = await shopper.post('/wallet/card-setups', { returnUrl: 'bilberry://wallet' });
  return shopper.post('/wallet/cards', { providerToken: await submitCardForm(url, form) });
}

/** Answers the fake device's prompt, which opens with the pay screen. */
export function confirmBiometrics(page) {
  return pressButton(page, 'Use fingerprint');
}

export function getPayQr(page) {
  return page.getByRole('img', { name: 'Payment code' });
}

/** Scans and charges the pay QR on `page`. Returns the payment with its request's fields. */
export async function chargePayQr(page, pos, { storeCode = 'DUB01', amount = '42.80' } = {}) {
  const payToken = await decodeBarcode(getPayQr(page));
  const request = { paymentId: randomUUID(), storeCode, payToken, amount };
  return { ...request, ...(await pos.post('/pos/payments', request)) };
}
