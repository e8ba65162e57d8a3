import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@bilberry/domain';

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
