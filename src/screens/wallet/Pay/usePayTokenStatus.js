import { skipToken } from '@reduxjs/toolkit/query/react';
import { usePollingOptions } from '../../../utils/http/usePollingOptions';
import { walletApi } from '../api';

const POLLING_INTERVAL_MS = 2000;

const { useQueryState, useQuerySubscription } = walletApi.endpoints.getPayToken;

function isPaymentFinished(payment) {
  if (!payment || payment.status === 'pending') return false;
  return payment.status !== 'approved' || payment.purchaseId !== null;
}

/** Follows `token`, which may be null. Socket events refetch it, and polling covers a lost one. */
export function usePayTokenStatus(token) {
  const queryArg = token?.id ?? skipToken;
  const { currentData, error } = useQueryState(queryArg);

  const isDeleted = error?.code === 'PAY_TOKEN_NOT_FOUND';
  const isExpired = isDeleted || currentData?.status === 'expired';
  const payment = currentData?.payment;
  const isFinished = isExpired || isPaymentFinished(payment);
  const pollingOptions = usePollingOptions(isFinished ? 0 : POLLING_INTERVAL_MS);
  const { refetch } = useQuerySubscription(queryArg, pollingOptions);

  return { payment, isExpired, query: { error: isDeleted ? undefined : error, refetch } };
}
