import { useSelector } from 'react-redux';
import { selectFavouriteStoreId } from './slice';
import { useStore } from './useStore';

/**
 * Returns `{ favouriteStoreId, store, query }` for the user or the guest. `favouriteStoreId` is null
 * if there is no favourite or the chain has withdrawn it.
 */
export function useFavouriteStore() {
  const favouriteStoreId = useSelector(selectFavouriteStoreId);
  const query = useStore(favouriteStoreId);
  if (query.error?.code === 'STORE_NOT_FOUND') {
    return { favouriteStoreId: null, store: undefined, query: { ...query, error: undefined } };
  }
  return { favouriteStoreId, store: query.data, query };
}
