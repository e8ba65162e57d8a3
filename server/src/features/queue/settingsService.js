import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { cancelUnavailableBookings } from './cancellationService.js';
import { findQueueSettings, updateQueueSettings } from './storeQueries.js';

export async function getQueueSettings({ db }, storeCode) {
  const settings = await findQueueSettings(db, storeCode);
  if (!settings) throw new ApiError('STORE_NOT_FOUND', { storeCode });
  return settings;
}

/** Switching the queue off cancels its bookings. A lower `slotCapacity` keeps them. */
export async function configureQueue(context, { storeCode, active, slotCapacity }) {
  const previousSettings = await getQueueSettings(context, storeCode);
  if (active && !slotCapacity && !previousSettings.slotCapacity) {
    const reason = 'is required the first time that active is true';
    throw new ApiError('INVALID_REQUEST', { parameter: 'slotCapacity', reason });
  }
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const settings = await updateQueueSettings(db, { storeCode, active, slotCapacity });
    if (!active) await cancelUnavailableBookings(transactionContext, [settings.id]);
    return settings;
  });
}
