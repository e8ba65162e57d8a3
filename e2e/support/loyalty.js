import { randomInt, randomUUID } from 'node:crypto';

/** Records a purchase at the first demo store and returns its request and response fields. */
export async function recordPurchase(pos, { cardNumber, amount, ...fields }) {
  const receipt = {
    receiptId: String(randomInt(1e9, 1e10)),
    storeCode: 'DUB01',
    cardNumber,
    at: new Date().toISOString(),
    amount,
    lines: [{ desc: 'Party hamper', total: amount }],
    ...fields,
  };
  return { ...receipt, ...(await pos.post('/pos/purchases', receipt)) };
}

export async function addPoints(admin, shopper, points) {
  const { cardNumber } = await shopper.get('/loyalty/card');
  const adjustment = { id: randomUUID(), points, reason: 'Welcome bonus' };
  await admin.post(`/admin/loyalty-cards/${cardNumber}/adjustments`, adjustment);
}
