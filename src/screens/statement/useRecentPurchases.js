import { useSelector } from 'react-redux';
import { useCachedQuery } from '../../utils/http/useCachedQuery';
import { selectIsSignedIn } from '../../utils/session/slice';
import { statementApi } from './api';

/** Returns the query result for `{ items }`, the last 7 days' receipts. A guest has no data. */
export function useRecentPurchases(options) {
  const skip = !useSelector(selectIsSignedIn) || options?.skip;
  return useCachedQuery(statementApi.endpoints.getRecentPurchases, undefined, { skip });
}
