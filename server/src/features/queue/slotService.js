import { getStoreDateTime, listSlotStarts } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { addUtcOffsets } from '../stores/utcOffsets.js';
import { insertMissingSlots, listSlotsByStart } from './slotQueries.js';
import { listStoreSchedules } from './storeQueries.js';

/** Throws unless `schedule`, the row of `storeId`, belongs to a published store with a queue. */
export function assertQueueActive(schedule, storeId) {
  if (!schedule || schedule.isWithdrawn) throw new ApiError('STORE_NOT_FOUND', { storeId });
  if (!schedule.queueActive) throw new ApiError('QUEUE_INACTIVE', { storeId });
}

async function findOrCreateSlots(db, { storeId, starts }) {
  const slots = await listSlotsByStart(db, { storeId, starts });
  if (slots.length === starts.length) return slots;
  await insertMissingSlots(db, { storeId, starts });
  return listSlotsByStart(db, { storeId, starts });
}

export async function listSlots({ db, clock }, storeId) {
  const [schedule] = await listStoreSchedules(db, [storeId]);
  assertQueueActive(schedule, storeId);

  const now = clock.now();
  const store = addUtcOffsets(schedule, now);
  const slots = await findOrCreateSlots(db, { storeId, starts: listSlotStarts(store, now) });
  return slots.map(({ id, start, booked }) => {
    const { date, time } = getStoreDateTime(store, start);
    return { id, storeId: store.id, start, date, time, booked, capacity: store.queueSlotCapacity };
  });
}
