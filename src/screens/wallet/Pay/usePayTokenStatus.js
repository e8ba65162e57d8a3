import { skipToken } from '@reduxjs/toolkit/query/react';
import { useIsScreenActive } from '../../../utils/hooks/useIsScreenActive';
import { useSocketEvent } from '../../../utils/socket/useSocketEvent';
import { walletApi } from '../api';

const POLLING_INTERVAL_MS = 2000;

const { useQueryState, useQuerySubscription } = walletApi.endpoints.getPayToken;

function isPaymentFinished(payment) {
  if (!payment || payment.status === 'pending') return false;
  return payment.status !== 'approved' || payment.purchaseId !== null;
}

/** Follows `token`, which may be null. Socket events refetch it, and polling covers a lost one. */
export function usePayTokenStatus(token) {
  const isScreenActive = useIsScreenActive();
  const queryArg = token?.id ?? skipToken;
  const { currentData, error } = useQueryState(queryArg);

  const isDeleted = error?.code === 'PAY_TOKEN_NOT_FOUND';
  const isExpired = isDeleted || currentData?.status === 'expired';
  const payment = currentData?.payment;
  const isPolling = isScreenActive && !isExpired && !isPaymentFinished(payment);
  const { refetch } = useQuerySubscription(queryArg, {
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
  });

  // Tag invalidation also refetches, but only after every unrelated request has finished.
  const refetchStatus = () => token && refetch();
  useSocketEvent('payment:changed', refetchStatus);
  useSocketEvent('loyalty:changed', refetchStatus);

  return { payment, isExpired, query: { error: isDeleted ? undefined : error, refetch } };
}
