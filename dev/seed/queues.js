import { randomUUID } from 'node:crypto';

const QUEUE_STORE_CODE = 'DUB03';

/** Switches on the queue of the 24-hour store and books Marco's entry within the next half hour. */
export async function seedQueues({ admin, marco }) {
  const settings = { active: true, slotCapacity: 10 };
  const { id: storeId } = await admin.put(`/admin/stores/${QUEUE_STORE_CODE}/queue`, settings);
  const { items: slots } = await marco.get(`/stores/${storeId}/queue-slots`);
  // The first slot could start before the booking arrives.
  await marco.post('/queue-bookings', { id: randomUUID(), slotId: slots[1].id });
}
