import {
  computeRefundedPoints,
  normalizeAmount,
  sumAmounts,
  toDecimalString,
  toMinorUnits,
} from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { findPointsBalance } from '../loyalty/ledgerQueries.js';
import { appendLedgerEntry } from '../loyalty/ledgerService.js';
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
    throw new IdempotencyConflictError('refundId', refundId);
  }
  return { ...refund, pointsBalance: await findPointsBalance(db, refund.cardId) };
}

/** Records a refund once per `storeCode` and `refundId`. Returns `{ refund, isReplay }`. */
export function recordRefund(context, request) {
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await acquireLock(db, `purchaseRefund:${request.storeCode}:${request.refundId}`);
    const storedRefund = await findRefund(db, request);
    const refund = storedRefund
      ? await replayRefund(transactionContext, request, storedRefund)
      : await createRefund(transactionContext, request);
    return { refund, isReplay: Boolean(storedRefund) };
  });
}
