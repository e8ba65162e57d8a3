import { useCachedQuery } from '../../utils/http/useCachedQuery';
import { storesApi } from './api';

/** Returns the cached query for a store with its `flyers`. It is skipped without a `storeId`. */
export function useStore(storeId, options) {
  return useCachedQuery(storesApi.endpoints.getStore, storeId, { ...options, skip: !storeId });
}
