import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { enqueueSpecialDayNotifications } from '../notifications/triggerService.js';
import { cancelUnavailableBookings } from '../queue/cancellationService.js';
import { markStoreWithdrawn, updateCategoryOrder, upsertStores } from './queries.js';
import { buildStoreSearchFields } from './searchFields.js';
import { getStoreByCode } from './service.js';
import { normalizeLabels, normalizeStore } from './validation.js';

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
  return runInTransaction(context, async (transactionContext) => {
    await lockStores(transactionContext.db);
    await saveStores(transactionContext, [store]);
    return getStoreByCode(transactionContext, store.storeCode);
  });
}

/** Returns the withdrawn row, or undefined for an unknown `storeCode`. */
export function withdrawStore(context, storeCode) {
  return runInTransaction(context, async (transactionContext) => {
    const store = await markStoreWithdrawn(transactionContext.db, storeCode);
    if (store) await cancelUnavailableBookings(transactionContext, [store.id]);
    return store;
  });
}

export async function publishCategoryOrder(context, { storeCode, categories }) {
  await updateCategoryOrder(context.db, { storeCode, categories: normalizeLabels(categories) });
  return getStoreByCode(context, storeCode);
}
