import { addCalendarDays } from '@bilberry/domain';
import { readTable } from './data/readTable.js';
import { STORE_FORMATS } from './data/storeFormats.js';

const TIMEZONE = 'Europe/Dublin';

// `dayOffset` counts days from today.
const SPECIAL_DAYS = {
  DUB01: [
    { dayOffset: 5, opens: '08:00', closes: '23:00' },
    { dayOffset: 12, opens: '10:00', closes: '16:00' },
    { dayOffset: 26, closed: true },
  ],
  DUB04: [{ dayOffset: 0, closed: true }],
  DUB07: [{ dayOffset: 0, opens: '10:00', closes: '18:00' }],
  COR01: [{ dayOffset: 3, opens: '09:00', closes: '22:00' }],
  GAL02: [{ dayOffset: 2, closed: true }],
};

/** Publishes the stores and returns them. The first one is Anna's favourite. */
export function seedStores({ admin }) {
  // The Swedish date format is YYYY-MM-DD.
  const today = new Date().toLocaleDateString('sv', { timeZone: TIMEZONE });
  const categories = [...new Set(readTable('products.csv').map(({ category }) => category))];

  async function publishStore({ storeCode, format, lat, lng, ...fields }) {
    await admin.put(`/admin/stores/${storeCode}`, {
      ...fields,
      ...STORE_FORMATS[format],
      lat: Number(lat),
      lng: Number(lng),
      timezone: TIMEZONE,
      specialDays: SPECIAL_DAYS[storeCode]?.map(({ dayOffset, ...hours }) => ({
        date: addCalendarDays(today, dayOffset),
        ...hours,
      })),
    });
    return admin.put(`/admin/stores/${storeCode}/category-order`, { categories });
  }

  return Promise.all(readTable('stores.csv').map(publishStore));
}
