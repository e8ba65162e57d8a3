import { blockApi, pressButton, updateDevice } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { addItem, createList, joinList } from '../support/lists.js';
import { recordPurchase } from '../support/loyalty.js';
import { captureScreen } from './capture.js';

test('seeded lists', async ({ openApp, anna }) => {
  const page = await openApp({ shopper: anna, path: '/lists' });
  await page.getByText('Weekly shop').waitFor();
  await captureScreen(page, 'lists');

  await pressButton(page, /^Weekly shop/);
  await captureScreen(page, 'lists-detail');

  await page.getByLabel('Add an item').fill('tom');
  await page.getByText('Chopped tomatoes').first().waitFor();
  await captureScreen(page, 'lists-search');

  await pressButton(page, 'Members and options');
  await captureScreen(page, 'lists-options');
});

test('empty states', async ({ openApp, createShopper }) => {
  const page = await openApp({ shopper: await createShopper(), path: '/lists' });
  await page.getByText('No lists yet').waitFor();
  await captureScreen(page, 'lists-empty');

  await pressButton(page, 'Join a list');
  await page.getByLabel('Invite code').fill('ABCD 2345');
  await pressButton(page, 'Join list');
  await captureScreen(page, 'lists-join-unknown');

  await pressButton(page, 'Back');
  await pressButton(page, 'Create your first list');
  await pressButton(page, 'Create list');
  await captureScreen(page, 'lists-create');

  await page.getByLabel('List name').fill('Party');
  await pressButton(page, 'Create list');
  await captureScreen(page, 'lists-detail-empty');
});

test('long names, editing and offline', async ({ openApp, createShopper, anna, stack }) => {
  const shopper = await createShopper({ favouriteStoreId: anna.user.favouriteStoreId });
  const owner = await createShopper({ displayName: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const list = await createList(owner, {
    name: 'Everything for the long weekend at the cottage in Connemara',
    items: [
      {
        text: 'Extra-long barbecue matches in the waterproof tin',
        qty: 12,
        note: 'Not the short ones',
      },
      { text: 'Butter' },
    ],
  });
  await joinList(owner, list, shopper);
  const page = await openApp({ shopper, path: `/lists/${list.id}` });
  await pressButton(page, /^Edit Butter/);
  await captureScreen(page, 'lists-item-editor');

  await pressButton(page, 'Close');
  await pressButton(page, 'Share list');
  await captureScreen(page, 'lists-share');

  await pressButton(page, 'Close');
  await blockApi(page, stack);
  await addItem(page, 'Free-range eggs');
  await captureScreen(page, 'lists-detail-offline');

  await pressButton(page, 'Members and options');
  await pressButton(page, 'Leave list');
  await captureScreen(page, 'lists-leave');
});

test('scanner', async ({ openApp, createShopper }) => {
  const shopper = await createShopper();
  const page = await openApp({ shopper, path: `/lists/${(await createList(shopper)).id}` });
  await pressButton(page, 'Scan a barcode');
  await captureScreen(page, 'lists-scanner-permission');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Avocado');
  await captureScreen(page, 'lists-scanner');

  await updateDevice(page, { scannedBarcode: '96385074' });
  await captureScreen(page, 'lists-scanner-unknown');
});

test('scanner without the camera', async ({ openApp, createShopper }) => {
  const shopper = await createShopper();
  const page = await openApp({
    shopper,
    path: `/lists/${(await createList(shopper)).id}`,
    deviceState: { cameraPermission: 'denied' },
  });
  await pressButton(page, 'Scan a barcode');
  await captureScreen(page, 'lists-scanner-denied');

  await pressButton(page, 'Type it in');
  await captureScreen(page, 'lists-scanner-typed');
});

test('items on a receipt', async ({ openApp, createShopper, anna, pos }) => {
  const shopper = await createShopper({ favouriteStoreId: anna.user.favouriteStoreId });
  const list = await createList(shopper, { items: [{ text: 'Party hamper' }, { text: 'Butter' }] });
  const { cardNumber } = await shopper.get('/loyalty/card');
  await recordPurchase(pos, { cardNumber, amount: '42.80' });
  const page = await openApp({ shopper, path: `/lists/${list.id}` });
  await page.getByText('on your receipt').waitFor();
  await captureScreen(page, 'lists-receipt');
});

test('invite page', async ({ page, createShopper }) => {
  const shopper = await createShopper();
  const { url } = await shopper.post(`/lists/${(await createList(shopper)).id}/invites`);
  await page.goto(url);
  await captureScreen(page, 'lists-invite-page');
});

test('adding ingredients', async ({ openApp, anna }) => {
  const { items: recipes } = await anna.get('/recipes?q=tomato');
  const page = await openApp({ shopper: anna, path: `/recipes/${recipes[0].id}` });
  await pressButton(page, 'Add to list');
  await captureScreen(page, 'lists-add-to-list');
});

test('unavailable lists', async ({ openApp, createShopper, stack }) => {
  const list = await createList(await createShopper());
  const page = await openApp({ shopper: await createShopper(), path: `/lists/${list.id}` });
  await page.getByText('This list is no longer available').waitFor();
  await captureScreen(page, 'lists-removed');

  await blockApi(page, stack);
  await pressButton(page, 'See my lists');
  await captureScreen(page, 'lists-offline');
});
