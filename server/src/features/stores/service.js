import { ApiError } from '../../errors/ApiError.js';
import { findStore, findStoreByCode } from './queries.js';
import { addUtcOffsets } from './utcOffsets.js';

/** Returns the store with `storeId` and its `utcOffsets`, or throws if it is unknown or withdrawn. */
export async function getStore({ db, clock }, storeId) {
  const store = await findStore(db, storeId);
  if (!store) throw new ApiError('STORE_NOT_FOUND', { storeId });
  return addUtcOffsets(store, clock.now());
}

/** Returns the store with `storeCode`, withdrawn or not, and its `utcOffsets`, or throws. */
export async function getStoreByCode({ db, clock }, storeCode) {
  const store = await findStoreByCode(db, storeCode);
  if (!store) throw new ApiError('STORE_NOT_FOUND', { storeCode });
  return addUtcOffsets(store, clock.now());
}
