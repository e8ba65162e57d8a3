import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { usePosPolling } from '../../loyalty/usePosPolling';
import { useRedemptionMutation, useRedemptions } from '../api';
import { redemptionResolved } from '../slice';

/** Returns `{ query, redemption }`, and resolves the request of a redemption that has loaded. */
export function useRedemption(redemptionId) {
  const dispatch = useDispatch();
  const { query, redemptions = [] } = useRedemptions(usePosPolling());
  // The response to Redeem has the code before the list is refetched, and even if that fails.
  const [, { data: newRedemption }] = useRedemptionMutation();
  const redemption = [...redemptions, newRedemption].find((item) => item?.id === redemptionId);
  const isLoaded = redemption !== undefined;

  useEffect(() => {
    if (isLoaded) dispatch(redemptionResolved(redemptionId));
  }, [dispatch, isLoaded, redemptionId]);

  return { query, redemption };
}
