import { subMilliseconds } from 'date-fns/subMilliseconds';
import {
  findPaymentByChargeKey,
  listUnreconciledPayments,
  markPaymentVoided,
} from './paymentQueries.js';
import { listPendingRefunds } from './refundQueries.js';
import {
  enqueueReconciliation,
  enqueueRefundSubmission,
  getRecoveryDelayMs,
} from './scheduling.js';
import { isChargeDecided, transitionPayment } from './statusService.js';

// After this long the shopper has paid another way, so a late approval must not stand.
const PENDING_TIMEOUT_MS = 120_000;

async function resolvePendingStatus({ paymentGateway, clock }, { chargeKey, createdAt }) {
  if (clock.now() - createdAt >= PENDING_TIMEOUT_MS) return 'cancelled';
  const charge = await paymentGateway.findCharge(chargeKey);
  return isChargeDecided(charge) ? charge.status : 'cancelled';
}

/** Looks up a pending payment at the gateway, and voids a cancelled one. It never charges. */
export async function reconcilePayment(context, { chargeKey }) {
  const { db, paymentGateway } = context;
  let payment = await findPaymentByChargeKey(db, chargeKey);
  if (payment.status === 'pending') {
    const status = await resolvePendingStatus(context, payment);
    payment = await transitionPayment(context, { chargeKey, fromStatuses: ['pending'], status });
  }
  if (payment.isVoidPending) {
    await paymentGateway.voidCharge(chargeKey);
    await markPaymentVoided(db, chargeKey);
  }
}

/** Enqueues all unfinished gateway work again, since the job of a killed worker stays locked. */
export async function requeuePaymentJobs(context) {
  const { db, config, clock } = context;
  const createdBefore = subMilliseconds(clock.now(), getRecoveryDelayMs(config));
  for (const payment of await listUnreconciledPayments(db, createdBefore)) {
    await enqueueReconciliation(context, payment);
  }
  for (const refund of await listPendingRefunds(db, createdBefore)) {
    await enqueueRefundSubmission(context, refund);
  }
}
