import { normalizeAmount, toMinorUnits } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { hashToken } from '../../security/tokens.js';
import { findLoyaltyCardByUser } from '../loyalty/queries.js';
import { markPayTokenUsed } from '../wallet/payTokenQueries.js';
import { getUsablePayToken } from '../wallet/payTokenService.js';
import { assertPositiveAmount } from './amounts.js';
import { findPaymentByChargeKey, insertPayment } from './paymentQueries.js';
import { enqueueReconciliation, getRecoveryDelayMs } from './scheduling.js';
import {
  emitPaymentChanged,
  isChargeDecided,
  runPaymentTransaction,
  transitionPayment,
} from './statusService.js';

/** Adds the loyalty `cardNumber` of `record.userId`, which is null after account deletion. */
async function addCardNumber(db, record) {
  const card = record.userId && (await findLoyaltyCardByUser(db, record.userId));
  return { ...record, cardNumber: card?.cardNumber ?? null };
}

/** Returns the loyalty `cardNumber` behind `payToken`, which stays usable. */
export async function verifyPayToken(context, payToken) {
  return addCardNumber(context.db, await getUsablePayToken(context, payToken));
}

function assertSameRequest(payment, { payToken, amount }) {
  const wasCancelledFirst = payment.payTokenHash === null;
  if (wasCancelledFirst) return;
  const isSameToken = payment.payTokenHash.equals(hashToken(payToken));
  if (!isSameToken || payment.amount !== normalizeAmount(amount)) {
    throw new IdempotencyConflictError('paymentId', payment.paymentId);
  }
}

/** Uses `payToken` and stores a pending payment, with the job that recovers it after a crash. */
async function recordPayment(context, { storeId, paymentId, payToken, amount }) {
  const { db, config, clock } = context;
  assertPositiveAmount(amount);
  const { id, userId, brand, last4, providerMethodId } = await getUsablePayToken(context, payToken);
  await markPayTokenUsed(db, id);
  const payment = await insertPayment(db, {
    storeId,
    paymentId,
    status: 'pending',
    payTokenHash: hashToken(payToken),
    userId,
    brand,
    last4,
    amount,
    now: clock.now(),
  });
  const delayMs = getRecoveryDelayMs(config);
  await enqueueReconciliation(context, { chargeKey: payment.chargeKey, delayMs });
  emitPaymentChanged(context, payment);
  return { ...payment, providerMethodId };
}

/** The only code that charges a card. It runs once per payment, outside any transaction. */
async function chargePayment(context, { chargeKey, providerMethodId, amount }) {
  const charge = await context.paymentGateway
    .createCharge({ chargeKey, providerMethodId, amount })
    .catch((error) => context.log.warn({ err: error, chargeKey }, 'charge outcome is unknown'));
  if (!isChargeDecided(charge)) return findPaymentByChargeKey(context.db, chargeKey);
  const { status } = charge;
  return transitionPayment(context, { chargeKey, fromStatuses: ['pending'], status });
}

/** Charges `{ storeCode, paymentId, payToken, amount }` and returns `{ payment, isReplay }`. */
export async function createPayment(context, request) {
  const { record, isReplay } = await runPaymentTransaction(
    context,
    request,
    async (transactionContext, { storeId, payment }) => {
      if (payment) assertSameRequest(payment, request);
      return {
        record: payment ?? (await recordPayment(transactionContext, { ...request, storeId })),
        isReplay: Boolean(payment),
      };
    },
  );
  const payment = isReplay ? record : await chargePayment(context, record);
  return { payment: await addCardNumber(context.db, payment), isReplay };
}

export function getPayment(context, { storeCode, paymentId }) {
  return runPaymentTransaction(context, { storeCode, paymentId }, ({ db }, { payment }) => {
    if (!payment) throw new ApiError('PAYMENT_NOT_FOUND', { storeCode, paymentId });
    return addCardNumber(db, payment);
  });
}

async function cancelRecordedPayment(context, { chargeKey, refundedAmount }) {
  if (toMinorUnits(refundedAmount) > 0) throw new ApiError('PAYMENT_REFUNDED', { refundedAmount });
  // The POS may not have seen the approval, so that is cancelled too.
  const fromStatuses = ['pending', 'approved'];
  const payment = await transitionPayment(context, {
    chargeKey,
    fromStatuses,
    status: 'cancelled',
  });
  if (payment.isVoidPending) await enqueueReconciliation(context, { chargeKey });
  return payment;
}

/** Guarantees that `paymentId` costs the shopper nothing, even if its request is yet to arrive. */
export async function cancelPayment(context, { storeCode, paymentId }) {
  const record = await runPaymentTransaction(
    context,
    { storeCode, paymentId },
    (transactionContext, { storeId, payment }) => {
      if (payment) return cancelRecordedPayment(transactionContext, payment);
      const { db, clock } = transactionContext;
      return insertPayment(db, { storeId, paymentId, status: 'cancelled', now: clock.now() });
    },
  );
  return addCardNumber(context.db, record);
}
