import { blockApi, pressButton, updateDevice } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';

test('online shop', async ({ openApp, createShopper, stack }) => {
  const page = await openApp({ path: '/shop', shopper: await createShopper() });
  const shop = page.getByTitle('Online shop').contentFrame();
  await shop.getByLabel('Whole milk').selectOption('2');
  await shop.getByLabel('Bananas').selectOption('1');
  await captureScreen(page, 'shop');

  await pressButton(shop, 'Place order');
  await pressButton(shop, /Being picked/);
  await shop.getByRole('heading', { name: 'Being picked' }).waitFor();
  await captureScreen(page, 'shop-order');

  await updateDevice(page, { hasWebViewFailed: true });
  await captureScreen(page, 'shop-page-error');

  await blockApi(page, stack);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'shop-offline');
});
