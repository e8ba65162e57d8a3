import { useSelector } from 'react-redux';
import { useCachedQuery } from '../../utils/http/useCachedQuery';
import { selectIsSignedIn } from '../../utils/session/slice';
import { loyaltyApi } from './api';

/** Returns the query result for `{ cardNumber, pointsBalance }`. A guest has no data. */
export function useLoyaltyCard(options) {
  const skip = !useSelector(selectIsSignedIn);
  return useCachedQuery(loyaltyApi.endpoints.getLoyaltyCard, undefined, { ...options, skip });
}
