import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@bilberry/domain';
import { buildChange } from '@bilberry/server/testing/lists.js';
import { publishStore } from './stores.js';

/** Publishes a store where it is now about noon, since nothing is sent at night. */
export function publishDaytimeStore(admin, fields) {
  // The sign in these zone names is the opposite of the UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  const timezone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  return publishStore(admin, { timezone, ...fields });
}

export function publishTaggedOffer(admin, store, tag) {
  const today = new Date().toISOString().slice(0, 10);
  return admin.put(`/admin/promotions/${randomUUID()}`, {
    label: 'Smoked tofu',
    price: '1.49',
    wasPrice: '2.49',
    validFrom: addCalendarDays(today, -1),
    validTo: addCalendarDays(today, 6),
    storeCodes: [store.storeCode],
    tags: [tag],
  });
}

export async function shareNewList({ owner, member, name = 'Weekly shop' }) {
  const list = await owner.post('/lists', { id: randomUUID(), name });
  const { code } = await owner.post(`/lists/${list.id}/invites`);
  return member.post(`/invites/${code}/join`);
}

export function addListItem(shopper, list, text) {
  const change = buildChange({ text, updatedAt: new Date().toISOString() });
  return shopper.post(`/lists/${list.id}/sync`, { version: 0, changes: [change] });
}
