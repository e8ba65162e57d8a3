import { randomUUID } from 'node:crypto';
import { generateDigits } from '../src/security/tokens.js';
import { postCsv } from './csv.js';
import { createUser, readSuccessBody } from './factories.js';

export async function getPointsBalance(user) {
  return (await readSuccessBody(user.get('/loyalty/card'))).pointsBalance;
}

/** Returns a user as `createUser` does, with the `cardNumber` of a card that has `pointsBalance`. */
export async function createCardholder(server, { pointsBalance = 0, ...profile } = {}) {
  const user = await createUser(server, profile);
  const { cardNumber } = await readSuccessBody(user.get('/loyalty/card'));
  if (pointsBalance !== 0) {
    const adjustment = { id: randomUUID(), points: pointsBalance, reason: 'Welcome bonus' };
    await readSuccessBody(
      server.admin.post(`/admin/loyalty-cards/${cardNumber}/adjustments`, adjustment),
    );
  }
  return { ...user, cardNumber };
}

/** Imports one card and returns the import's report. */
export function importCard(server, { cardNumber, pin, pointsBalance }) {
  const lines = ['cardNumber,pin,pointsBalance', `${cardNumber},${pin},${pointsBalance}`];
  return readSuccessBody(postCsv(server, '/admin/loyalty-cards/import', lines));
}

export async function createImportedCard(server, { pointsBalance = 0 } = {}) {
  const card = { cardNumber: `634${generateDigits(10)}`, pin: '0421', pointsBalance };
  await importCard(server, card);
  return card;
}

export function linkCard(user, { cardNumber, pin }) {
  return user.post('/loyalty/linked-cards', { cardNumber, pin });
}

/** Returns a body for POST /pos/purchases: 10.00, now. `fields` has `storeCode` and `cardNumber`. */
export function buildReceipt(server, fields) {
  return {
    receiptId: randomUUID(),
    at: server.clock.now().toISOString(),
    amount: '10.00',
    lines: [{ desc: 'Groceries', total: fields.amount ?? '10.00' }],
    ...fields,
  };
}

/** Records the purchase of `buildReceipt` and returns its request and response fields. */
export async function createPurchase(server, fields) {
  const receipt = buildReceipt(server, fields);
  return { ...receipt, ...(await readSuccessBody(server.pos.post('/pos/purchases', receipt))) };
}

/** Sends a refund of `amount` for `purchase` with the key of `pos`, and returns the response. */
export function refundPurchase(pos, { storeCode, receiptId }, { amount, refundId = randomUUID() }) {
  return pos.post('/pos/refunds', { refundId, storeCode, receiptId, amount });
}

export function createReward(server, { rewardCode = randomUUID(), ...fields } = {}) {
  const reward = { name: 'Coffee maker', pointsCost: 500, ...fields };
  return readSuccessBody(server.admin.put(`/admin/rewards/${rewardCode}`, reward));
}

export function redeemReward(user, rewardId, fields) {
  return user.post(`/rewards/${rewardId}/redeem`, { id: randomUUID(), ...fields });
}
