import { addMilliseconds } from 'date-fns/addMilliseconds';
import { enqueueJob } from '../../jobs/queries.js';

const RECOVERY_MARGIN_MS = 2000;

/** Returns how long after a record's creation its request has stopped waiting for the gateway. */
export function getRecoveryDelayMs(config) {
  return config.PAYMENT_GATEWAY_TIMEOUT_MS + RECOVERY_MARGIN_MS;
}

/** The delay is part of `jobKey`, so that a waiting delayed job does not hold back an urgent one. */
function enqueueGatewayJob({ db, clock }, { name, payload, delayMs = 0 }) {
  const jobKey = [name, ...Object.values(payload), delayMs].join(':');
  return enqueueJob(db, { name, payload, jobKey, runAt: addMilliseconds(clock.now(), delayMs) });
}

export function enqueueReconciliation(context, { chargeKey, delayMs }) {
  return enqueueGatewayJob(context, { name: 'reconcilePayment', payload: { chargeKey }, delayMs });
}

export function enqueueRefundSubmission(context, { refundKey, delayMs }) {
  const name = 'submitPaymentRefund';
  return enqueueGatewayJob(context, { name, payload: { refundKey }, delayMs });
}
