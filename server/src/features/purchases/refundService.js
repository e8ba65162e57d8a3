import { computeRefundedPoints, toDecimalString, toMinorUnits } from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { findPointsBalance } from '../loyalty/ledgerQueries.js';
import { appendLedgerEntry } from '../loyalty/ledgerService.js';
import { normalizeAmount, sumAmounts } from './amounts.js';
import { findPurchaseByReceipt, findRefund, insertRefund } from './posQueries.js';

function assertRefundable(purchase, amount) {
  const remainder = toMinorUnits(purchase.amount) - toMinorUnits(purchase.refundedAmount);
  if (toMinorUnits(amount) > remainder) {
    const refundableAmount = toDecimalString(remainder);
    throw new ApiError('REFUND_EXCEEDS_RECEIPT', { amount, refundableAmount });
  }
}

async function createRefund(context, { refundId, storeCode, receiptId, amount }) {
  const { db } = context;
  await acquireLock(db, `receipt:${storeCode}:${receiptId}`);
  const purchase = await findPurchaseByReceipt(db, { storeCode, receiptId });
  if (!purchase) throw new ApiError('RECEIPT_NOT_FOUND', { storeCode, receiptId });
  assertRefundable(purchase, amount);

  const refundedAmount = sumAmounts([purchase.refundedAmount, amount]);
  const points = purchase.refundedPoints - computeRefundedPoints(purchase, refundedAmount);
  const refund = await insertRefund(db, { purchaseId: purchase.id, refundId, amount, points });
  const entry = { cardId: purchase.cardId, kind: 'refund', referenceId: refund.id, points };
  return { ...refund, pointsBalance: await appendLedgerEntry(context, entry) };
}

async function replayRefund({ db }, { refundId, receiptId, amount }, refund) {
  if (refund.receiptId !== receiptId || refund.amount !== normalizeAmount(amount)) {
    const reason = `${refundId} was already sent with other content`;
    throw new ApiError('IDEMPOTENCY_CONFLICT', { parameter: 'refundId', reason });
  }
  return { ...refund, pointsBalance: await findPointsBalance(db, refund.cardId), isReplay: true };
}

/** Records a refund from the POS, once per `storeCode` and `refundId`. */
export function recordRefund(context, request) {
  return context.db.runTransaction(async (db) => {
    await acquireLock(db, `purchaseRefund:${request.storeCode}:${request.refundId}`);
    const storedRefund = await findRefund(db, request);
    if (storedRefund) return replayRefund({ ...context, db }, request, storedRefund);
    return createRefund({ ...context, db }, request);
  });
}
