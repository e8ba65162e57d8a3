import { randomUUID } from 'node:crypto';
import { pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { openFreshPicks, openHotspot } from '../support/flyers.js';
import { publishStore } from '../support/stores.js';
import { captureScreen } from './capture.js';

const LONG_NAME = 'Any two hand-finished West Cork farmhouse cheeses or chutneys from the counter';

test('flyer viewer', async ({ openApp, anna }) => {
  const page = await openApp({ shopper: anna });
  await openFreshPicks(page);
  await captureScreen(page, 'flyer');

  await openHotspot(page, 'Avocado');
  await captureScreen(page, 'flyer-promotion');

  await pressButton(page, 'Close');
  await pressButton(page, 'Next page');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'flyer-zoomed');
});

test('flyer page that does not load', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/*size=full', (route) => route.abort());
  await page.reload();
  await pressButton(page, /^Fresh picks flyer/);
  await captureScreen(page, 'flyer-page-error');
});

test('offers', async ({ openApp, admin }) => {
  const store = await publishStore(admin, {
    name: 'Bilberry Reykjavík Harbour and Old Fish Market',
  });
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
