import { randomUUID } from 'node:crypto';
import { blockApi, pressButton, updateDevice } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { addItems, createSharedList } from '../support/lists.js';
import { publishTaggedOffer } from '../support/notifications.js';
import { publishStore } from '../support/stores.js';
import { captureScreen } from './capture.js';

test('inbox', async ({ admin, createShopper, openApp, stack }) => {
  const store = await publishStore(admin);
  const shopper = await createShopper({ tastePrefs: ['smoky'] });
  const page = await openApp({ shopper, path: `/stores/${store.id}` });
  await pressButton(page, 'Set as favourite store');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'notifications-invitation');

  await pressButton(page, 'Turn on');
  await pressButton(page, 'Back');
  const owner = await createShopper({ displayName: 'Marco' });
  await addItems(owner, await createSharedList({ owner, member: shopper }), [{ text: 'Milk' }]);
  await publishTaggedOffer(admin, store, 'smoky');
  await admin.post('/admin/announcements', {
    id: randomUUID(),
    title: 'Our new bakery and coffee counter opens this Saturday morning',
    body: 'Come in from 8:00 for a free coffee with any loaf.',
    storeCodes: [store.storeCode],
  });
  await page.getByRole('button', { name: 'Notifications, 3 unread' }).waitFor({ timeout: 45_000 });
  await captureScreen(page, 'notifications-bell');

  await page.goto('/notifications');
  await pressButton(page, /Our new bakery/);
  await captureScreen(page, 'notifications-inbox');

  await blockApi(page, stack);
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'notifications-inbox-offline');
});

test('settings', async ({ createShopper, openApp }) => {
  const page = await openApp({ shopper: await createShopper(), path: '/notifications' });
  await page.getByText('No notifications yet').waitFor();
  await captureScreen(page, 'notifications-inbox-empty');

  await pressButton(page, 'Choose what you hear about');
  await pressButton(page, 'Offers', 'switch');
  await captureScreen(page, 'notifications-settings');

  await updateDevice(page, { isForeground: false, pushPermission: 'denied' });
  await updateDevice(page, { isForeground: true });
  await captureScreen(page, 'notifications-settings-denied');
});
