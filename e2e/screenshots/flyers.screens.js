import { randomUUID } from 'node:crypto';
import { blockApi, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { getCentre, tapAt } from '../support/touch.js';
import { captureScreen } from './capture.js';

const LONG_NAME = 'Any two hand-finished West Cork farmhouse cheeses or chutneys from the counter';

function publishRemoteStore(admin) {
  return admin.put(`/admin/stores/${randomUUID()}`, {
    name: 'Bilberry Reykjavík Harbour and Old Fish Market',
    address: '1 Harbour Road',
    city: 'Reykjavík',
    lat: 64.15,
    lng: -21.94,
    timezone: 'Atlantic/Reykjavik',
  });
}

test('flyer viewer', async ({ openApp, anna }) => {
  const page = await openApp({ shopper: anna });
  await pressButton(page, /^Fresh picks flyer/);
  const hotspot = page.getByRole('button', { name: /^Avocado/ });
  await hotspot.waitFor();
  await captureScreen(page, 'flyer');

  await tapAt(page, await getCentre(hotspot));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'flyer-promotion');

  await pressButton(page, 'Close');
  await pressButton(page, 'Next page');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'flyer-zoomed');
});

test('flyer without a connection', async ({ openApp, stack }) => {
  const page = await openApp();
  await page.route('**/*size=full', (route) => route.abort());
  await pressButton(page, /^Fresh picks flyer/);
  await captureScreen(page, 'flyer-page-error');

  await pressButton(page, 'Back');
  await blockApi(page, stack);
  await pressButton(page, /^Breakfast deals flyer/);
  await captureScreen(page, 'flyer-offline');
});

test('ended flyer', async ({ openApp }) => {
  const page = await openApp({ path: `/flyers/${randomUUID()}` });
  await page.getByRole('heading', { name: 'This flyer has ended' }).waitFor();
  await captureScreen(page, 'flyer-ended');
});

test('offers', async ({ openApp, admin }) => {
  const store = await publishRemoteStore(admin);
  await admin.put(`/admin/promotions/${randomUUID()}`, {
    label: LONG_NAME,
    price: '1249.00',
    wasPrice: '1999.00',
    validFrom: '2020-01-01',
    validTo: '2999-12-31',
    storeCodes: [store.storeCode],
  });
  const page = await openApp({ path: `/offers?storeId=${store.id}` });
  const searchField = page.getByLabel('Search offers');
  await searchField.waitFor();
  await captureScreen(page, 'offers');

  await searchField.fill('caviar');
  await captureScreen(page, 'offers-no-match');

  await searchField.fill('cheese');
  await captureScreen(page, 'offers-long-names');
});
