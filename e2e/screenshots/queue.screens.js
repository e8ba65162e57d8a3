import { blockApi, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { bookTomorrow, publishQueueStore } from '../support/stores.js';
import { captureScreen } from './capture.js';

const DAYTIME_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  opens: '10:00',
  closes: '20:00',
}));

test('queue booking', async ({ openApp, admin, createShopper }) => {
  const store = await publishQueueStore(admin, { slotCapacity: 4, openingHours: DAYTIME_HOURS });
  for (const time of ['10:00', '10:00', '10:00', '10:00', '10:15', '10:15']) {
    await bookTomorrow(await createShopper(), store, time);
  }
  const page = await openApp({ path: `/stores/${store.id}/queue`, shopper: await createShopper() });
  await pressButton(page, 'Tomorrow', 'tab');
  await pressButton(page, /^11:15/, 'radio');
  await captureScreen(page, 'queue-slots');

  await pressButton(page, /^Book /);
  await page.getByLabel('Entry ticket QR code').waitFor();
  await captureScreen(page, 'queue-ticket');

  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'queue-cancel');

  await pressButton(page, 'Keep it');
  await admin.put(`/admin/stores/${store.storeCode}/queue`, { active: false });
  await page.getByText('No upcoming bookings').waitFor();
  await captureScreen(page, 'queue-history');

  await page.goto(`/stores/${store.id}/queue`);
  await page.getByText('No booking needed').waitFor();
  await captureScreen(page, 'queue-inactive');
});

test('queue without data', async ({ openApp, admin, createShopper, stack }) => {
  const store = await publishQueueStore(admin, { slotCapacity: 4 });
  const page = await openApp({ path: '/bookings', shopper: await createShopper() });
  await page.getByText('No upcoming bookings').waitFor();
  await captureScreen(page, 'queue-bookings-empty');

  await blockApi(page, stack);
  await page.goto(`/stores/${store.id}/queue`);
  await page.getByText('Booking needs a connection').waitFor();
  await captureScreen(page, 'queue-slots-offline');
});
