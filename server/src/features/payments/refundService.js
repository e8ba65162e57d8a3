import { normalizeAmount, toDecimalString, toMinorUnits } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { assertPositiveAmount } from './amounts.js';
import { findRefund, findRefundByKey, insertRefund, updateRefundStatus } from './refundQueries.js';
import { enqueueRefundSubmission, getRecoveryDelayMs } from './scheduling.js';
import { emitPaymentChanged, runPaymentTransaction } from './statusService.js';

function assertRefundable({ status, amount: paidAmount, refundedAmount }, amount) {
  assertPositiveAmount(amount);
  if (status !== 'approved') throw new ApiError('PAYMENT_NOT_APPROVED', { status });
  const refundableMinorUnits = toMinorUnits(paidAmount) - toMinorUnits(refundedAmount);
  if (toMinorUnits(amount) > refundableMinorUnits) {
    const refundableAmount = toDecimalString(refundableMinorUnits);
    throw new ApiError('REFUND_EXCEEDS_PAYMENT', { amount, refundableAmount });
  }
}

/** Returns `{ refund, isReplay }`. A new refund gets the job that recovers it after a crash. */
async function recordRefund(context, { payment, refundId, amount }) {
  const { db, config, clock } = context;
  const { chargeKey } = payment;
  const storedRefund = await findRefund(db, { chargeKey, refundId });
  if (storedRefund) {
    if (storedRefund.amount !== normalizeAmount(amount)) {
      throw new IdempotencyConflictError('refundId', refundId);
    }
    return { refund: storedRefund, isReplay: true };
  }

  assertRefundable(payment, amount);
  const refund = await insertRefund(db, { chargeKey, refundId, amount, now: clock.now() });
  const delayMs = getRecoveryDelayMs(config);
  await enqueueRefundSubmission(context, { refundKey: refund.refundKey, delayMs });
  emitPaymentChanged(context, payment);
  return { refund, isReplay: false };
}

/** Sends a pending refund to the gateway. It is also the job that retries one. */
export async function submitPaymentRefund({ db, paymentGateway }, { refundKey }) {
  const refund = await findRefundByKey(db, refundKey);
  if (refund.status !== 'pending') return;
  const { status } = await paymentGateway.createRefund(refund);
  await updateRefundStatus(db, { refundKey, status });
}

/** Returns `amount` to the card that paid `paymentId`, and returns `{ refund, isReplay }`. */
export async function refundPayment(context, { storeCode, paymentId, refundId, amount }) {
  const { refund, isReplay } = await runPaymentTransaction(
    context,
    { storeCode, paymentId },
    (transactionContext, { payment }) => {
      if (!payment) throw new ApiError('PAYMENT_NOT_FOUND', { storeCode, paymentId });
      return recordRefund(transactionContext, { payment, refundId, amount });
    },
  );
  if (isReplay) return { refund, isReplay };

  const { refundKey } = refund;
  await submitPaymentRefund(context, { refundKey }).catch((error) =>
    context.log.warn({ err: error, refundKey }, 'refund outcome is unknown'),
  );
  return { refund: await findRefundByKey(context.db, refundKey), isReplay };
}
