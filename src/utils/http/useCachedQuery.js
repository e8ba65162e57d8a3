import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';
import { isNotFoundError } from './errors';
import { selectCacheEntry } from './offlineCache';

/**
 * Runs the query or infinite query hook of `endpoint`. Until the server answers, `data` is the copy
 * from the offline cache, if any. `receivedAt` is the time of `data` in epoch milliseconds.
 */
export function useCachedQuery(endpoint, queryArgs, options) {
  const useEndpoint = endpoint.useInfiniteQuery ?? endpoint.useQuery;
  const result = useEndpoint(queryArgs, options);
  const key = defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs });
  const entry = useSelector((state) => selectCacheEntry(state, key));

  if (options?.skip || isNotFoundError(result.error)) return { ...result, data: undefined };
  return {
    ...result,
    data: result.currentData ?? entry?.data,
    receivedAt: result.fulfilledTimeStamp ?? entry?.receivedAt,
  };
}
