import { blockApi, getVisibleText, pressButton, updateDevice } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { publishQueueStore } from '../support/stores.js';
import { captureScreen } from './capture.js';

test('store finder and detail', async ({ openApp, anna }) => {
  const page = await openApp({ path: '/stores', shopper: anna });
  await page.getByText('Find stores near you').waitFor();
  await captureScreen(page, 'stores-permission');

  await pressButton(page, 'Use my location');
  await page.getByText('450 m').waitFor();
  await captureScreen(page, 'stores-list');

  await pressButton(page, 'Map', 'tab');
  await pressButton(page, 'Bilberry Riverside');
  await captureScreen(page, 'stores-map');

  await pressButton(page, 'Open Bilberry Riverside');
  await captureScreen(page, 'stores-detail');

  await getVisibleText(page, "This week's flyers").evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'stores-detail-offers');

  await getVisibleText(page, 'Services').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'stores-detail-services');
});

test('store finder without a location', async ({ openApp, stack }) => {
  const page = await openApp({ path: '/stores', deviceState: { locationPermission: 'denied' } });
  await page.getByText('Search for your store').waitFor();
  await captureScreen(page, 'stores-denied');

  await page.getByLabel('Search a town or city').fill('Atlantis');
  await page.getByText(/No stores in/).waitFor();
  await captureScreen(page, 'stores-no-results');

  await blockApi(page, stack);
  await page.getByLabel('Search a town or city').fill('Cork');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'stores-offline');
});

test('store with long names', async ({ openApp, admin }) => {
  const position = { lat: 65.26, lng: -14.4 };
  await publishQueueStore(admin, {
    ...position,
    name: 'Bilberry Superstore at the Eastern Fjords Retail and Leisure Park',
    address: 'Units 14 to 19, Lower Ground Floor, Eastern Fjords Retail and Leisure Park',
    city: 'Egilsstaðir',
    openingHours: [1, 2, 3, 4, 5, 6].flatMap((weekday) => [
      { weekday, opens: '09:00', closes: '14:00' },
      { weekday, opens: '16:30', closes: '20:00' },
    ]),
    specialDays: [{ date: new Date().toISOString().slice(0, 10), closed: true }],
    slotCapacity: 5,
  });
  const page = await openApp({
    path: '/stores',
    deviceState: { locationPermission: 'granted', position },
  });
  await page.getByText('Closed today').waitFor();
  await updateDevice(page, { locationFailure: 'unavailable', isForeground: false });
  await updateDevice(page, { isForeground: true });
  await captureScreen(page, 'stores-list-stale-position');

  await pressButton(page, /^Bilberry Superstore/);
  await captureScreen(page, 'stores-detail-long-names');
});
