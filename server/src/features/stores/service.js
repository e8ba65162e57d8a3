import { tzOffset } from '@date-fns/tz';
import { ApiError } from '../../errors/ApiError.js';
import { findStore, updateCategoryOrder, upsertStore } from './queries.js';
import { buildStoreSearchFields } from './searchFields.js';
import { addUtcOffsets } from './utcOffsets.js';

export async function publishStore({ db, clock }, store) {
  if (Number.isNaN(tzOffset(store.timezone, clock.now()))) {
    const reason = `must be an IANA time zone such as Europe/Rome, received ${store.timezone}`;
    throw new ApiError('INVALID_REQUEST', { parameter: 'timezone', reason });
  }
  return addUtcOffsets(
    await upsertStore(db, { ...store, ...buildStoreSearchFields(store) }),
    clock.now(),
  );
}

/** Returns the store with `storeId` and its `utcOffsets`, or throws if it is unknown or withdrawn. */
export async function getStore({ db, clock }, storeId) {
  const store = await findStore(db, storeId);
  if (!store) throw new ApiError('STORE_NOT_FOUND', { storeId });
  return addUtcOffsets(store, clock.now());
}

export async function publishCategoryOrder({ db, clock }, { storeCode, categories }) {
  const store = await updateCategoryOrder(db, { storeCode, categories });
  if (!store) throw new ApiError('STORE_NOT_FOUND', { storeCode });
  return addUtcOffsets(store, clock.now());
}
