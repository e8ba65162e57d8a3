import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sumAmounts } from '@bilberry/domain';

const PAYMENT_POLL_INTERVAL_MS = 1000;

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

/** Returns the payment once it is decided. The server cancels one that stays pending. */
async function createPayment(pos, request) {
  let payment = await pos.post('/pos/payments', request);
  while (payment.status === 'pending') {
    await sleep(PAYMENT_POLL_INTERVAL_MS);
    payment = await pos.get(`/pos/payments/${request.paymentId}?storeCode=${request.storeCode}`);
  }
  return payment;
}

async function chargePayToken(context, form) {
  const { storeCode, payToken } = form;
  const paymentId = randomUUID();
  const { amount } = readBasket(context.products, form);
  const request = { paymentId, storeCode, payToken, amount };
  const { status, cardNumber } = await createPayment(context.pos, request);
  if (status !== 'approved') throw new Error(`The payment was ${status}.`);
  return recordPurchase(context, { ...form, cardNumber, paymentId });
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
