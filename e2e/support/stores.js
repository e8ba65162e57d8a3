import { randomUUID } from 'node:crypto';

/** Publishes a store that, unless `fields` differ, is in Reykjavík (always UTC) and never closes. */
export function publishStore(admin, fields) {
  return admin.put(`/admin/stores/${randomUUID()}`, {
    name: 'Bilberry Harbour',
    address: '1 Harbour Street',
    city: 'Reykjavík',
    lat: 64.15,
    lng: -21.94,
    timezone: 'Atlantic/Reykjavik',
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      opens: '00:00',
      closes: '24:00',
    })),
    ...fields,
  });
}

export async function publishQueueStore(admin, { slotCapacity, ...fields }) {
  const store = await publishStore(admin, fields);
  await admin.put(`/admin/stores/${store.storeCode}/queue`, { active: true, slotCapacity });
  return store;
}

/** Books tomorrow's slot at the 'HH:mm' `time`. */
export async function bookTomorrow(shopper, store, time) {
  const { items } = await shopper.get(`/stores/${store.id}/queue-slots`);
  const { id: slotId } = items.findLast((slot) => slot.time === time);
  return shopper.post('/queue-bookings', { id: randomUUID(), slotId });
}
