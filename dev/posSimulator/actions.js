import { randomUUID } from 'node:crypto';
import { sumAmounts } from '@bilberry/server/src/features/purchases/amounts.js';

function generateReceiptId() {
  return randomUUID().slice(0, 8).toUpperCase();
}

function readBasket(products, form) {
  const lines = form.productNames
    .map((desc, index) => ({
      desc,
      total: form.prices[index],
      ean: products.find((product) => product.name === desc)?.ean,
    }))
    .filter((line) => line.desc !== '');
  return { lines, amount: sumAmounts(lines.map((line) => line.total)) };
}

async function recordPurchase({ pos, products }, form) {
  const { storeCode, cardNumber, paymentId } = form;
  const receiptId = generateReceiptId();
  const basket = readBasket(products, form);
  const receipt = { receiptId, storeCode, cardNumber, paymentId, at: new Date(), ...basket };
  const { points, pointsBalance } = await pos.post('/pos/purchases', receipt);
  return `Receipt ${receiptId}: ${basket.amount} paid, ${points} points earned, balance ${pointsBalance}.`;
}

async function chargePayToken(context, form) {
  const { storeCode, payToken } = form;
  const paymentId = randomUUID();
  const { amount } = readBasket(context.products, form);
  const { status, cardNumber } = await context.pos.post('/pos/payments', {
    paymentId,
    storeCode,
    payToken,
    amount,
  });
  if (status === 'approved') return recordPurchase(context, { ...form, cardNumber, paymentId });
  if (status === 'pending') {
    await context.pos.post(`/pos/payments/${paymentId}/cancel`, { storeCode });
    throw new Error('The gateway did not answer, so the payment was cancelled. Take cash instead.');
  }
  throw new Error(`The payment was ${status}.`);
}

async function refundPurchase({ pos }, { storeCode, receiptId, refundAmount }) {
  const refund = { refundId: randomUUID(), storeCode, receiptId, amount: refundAmount };
  const { points, pointsBalance } = await pos.post('/pos/refunds', refund);
  return `Refunded ${refundAmount} in cash: ${points} points, balance ${pointsBalance}.`;
}

function getRedemptionPath(redemptionCode) {
  return `/pos/redemptions/${encodeURIComponent(redemptionCode)}`;
}

async function confirmRedemption({ pos }, { redemptionCode }) {
  const { rewardName } = await pos.post(`${getRedemptionPath(redemptionCode)}/confirm`, {
    scanId: randomUUID(),
  });
  return `Hand over: ${rewardName}.`;
}

async function failRedemption({ pos }, { redemptionCode }) {
  const { points } = await pos.post(`${getRedemptionPath(redemptionCode)}/fail`);
  return `${points} points returned to the shopper.`;
}

async function scanTicket({ pos }, { storeCode, ticketToken }) {
  await pos.post('/pos/queue-tickets/scan', { scanId: randomUUID(), storeCode, ticketToken });
  return 'Admitted.';
}

async function configureQueue({ admin }, { storeCode, slotCapacity }, active) {
  await admin.put(`/admin/stores/${storeCode}/queue`, {
    active,
    slotCapacity: Number(slotCapacity),
  });
  return `The queue is ${active ? 'on' : 'off'}.`;
}

/** Each action takes `(context, form)` and returns the message for the cashier. */
export const ACTIONS = {
  recordPurchase,
  chargePayToken,
  refundPurchase,
  confirmRedemption,
  failRedemption,
  scanTicket,
  activateQueue: (context, form) => configureQueue(context, form, true),
  deactivateQueue: (context, form) => configureQueue(context, form, false),
};
