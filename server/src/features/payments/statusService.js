import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { getStoreByCode } from '../stores/service.js';
import { findPayment, findPaymentByChargeKey, updatePaymentStatus } from './paymentQueries.js';

/** Returns true if the gateway has approved or declined `charge`, which may be undefined. */
export function isChargeDecided(charge) {
  return charge?.status === 'approved' || charge?.status === 'declined';
}

/**
 * Calls `runStatements(transactionContext, { storeId, payment })` in a transaction that excludes
 * other POS requests for `paymentId`. `payment` is undefined if it does not exist yet.
 */
export function runPaymentTransaction(context, { storeCode, paymentId }, runStatements) {
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const store = await getStoreByCode(transactionContext, storeCode);
    await acquireLock(db, `payment:${store.id}:${paymentId}`);
    const payment = await findPayment(db, { storeId: store.id, paymentId });
    return runStatements(transactionContext, { storeId: store.id, payment });
  });
}

/**
 * Moves a payment to `status` and tells its shopper, unless another request or a job has moved it
 * out of `fromStatuses` first. Returns the payment's current row either way.
 */
export async function transitionPayment({ db, events }, { chargeKey, fromStatuses, status }) {
  const payment = await updatePaymentStatus(db, { chargeKey, fromStatuses, status });
  if (!payment) return findPaymentByChargeKey(db, chargeKey);
  emitPaymentChanged({ db, events }, payment);
  return payment;
}

export function emitPaymentChanged({ db, events }, { userId, status }) {
  if (userId) db.runAfterCommit(() => events.emitToUsers([userId], 'payment:changed', { status }));
}
