import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { usePollingOptions } from '../../../utils/http/usePollingOptions';
import { useRedemptions } from '../api';
import { redemptionResolved } from '../slice';

/** Returns `{ query, redemption }`, and resolves the request of a redemption that has loaded. */
export function useRedemption(redemptionId) {
  const dispatch = useDispatch();
  const { query, redemptions = [] } = useRedemptions(usePollingOptions());
  const redemption = redemptions.find(({ id }) => id === redemptionId);
  const isLoaded = redemption !== undefined;

  useEffect(() => {
    if (isLoaded) dispatch(redemptionResolved(redemptionId));
  }, [dispatch, isLoaded, redemptionId]);

  return { query, redemption };
}
