import { randomUUID } from 'node:crypto';

/** Returns a time zone where it is now about noon on the UTC date. */
function getNoonTimeZone() {
  // The sign in these zone names is the opposite of the UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/**
 * Publishes a store that, unless `fields` differ, is far from the demo chain and never closes. Its
 * local time is noon, so its date cannot change during a test and notifications are not deferred.
 */
export function publishStore(admin, fields) {
  return admin.put(`/admin/stores/${randomUUID()}`, {
    name: 'Bilberry Harbour',
    address: '1 Harbour Street',
    city: 'Reykjavík',
    lat: 64.15,
    lng: -21.94,
    timezone: getNoonTimeZone(),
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
