import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { enqueueSpecialDayNotifications } from '../notifications/triggerService.js';
import { cancelUnavailableBookings } from '../queue/cancellationService.js';
import {
  findStoreByCode,
  markStoreWithdrawn,
  updateCategoryOrder,
  upsertStores,
} from './queries.js';
import { buildStoreSearchFields } from './searchFields.js';
import { addUtcOffsets } from './utcOffsets.js';
import { normalizeLabels, normalizeStore } from './validation.js';

/** Returns the store with `storeCode`, withdrawn or not, or throws. */
export async function getStoreByCode({ db, clock }, storeCode) {
  const store = await findStoreByCode(db, storeCode);
  if (!store) throw new ApiError('STORE_NOT_FOUND', { storeCode });
  return addUtcOffsets(store, clock.now());
}

/** Makes other publishers of stores wait until `transaction` ends. */
export function lockStores(transaction) {
  return acquireLock(transaction, 'stores');
}

/** Creates or replaces normalised `stores`. `context.db` is the transaction of `lockStores`. */
export async function saveStores(context, stores) {
  const rows = stores.map((store) => ({ ...store, ...buildStoreSearchFields(store) }));
  const savedStores = await upsertStores(context.db, rows);
  const storeIds = savedStores.map(({ id }) => id);
  await cancelUnavailableBookings(context, storeIds);
  await enqueueSpecialDayNotifications(
    context,
    savedStores.filter((store) => store.hasChangedSpecialDays).map(({ id }) => id),
  );
}

export function publishStore(context, fields) {
  const store = normalizeStore(fields);
  return context.db.runTransaction(async (db) => {
    await lockStores(db);
    await saveStores({ ...context, db }, [store]);
    return getStoreByCode({ ...context, db }, store.storeCode);
  });
}

export function withdrawStore(context, storeCode) {
  return context.db.runTransaction(async (db) => {
    const store = await markStoreWithdrawn(db, storeCode);
    if (!store) throw new ApiError('STORE_NOT_FOUND', { storeCode });
    await cancelUnavailableBookings({ ...context, db }, [store.id]);
  });
}

export async function publishCategoryOrder(context, { storeCode, categories }) {
  await updateCategoryOrder(context.db, { storeCode, categories: normalizeLabels(categories) });
  return getStoreByCode(context, storeCode);
}
