import { randomUUID } from 'node:crypto';
import { getVisibleText, pressButton, signUp } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addItems, createSharedList } from './support/lists.js';
import { publishTaggedOffer } from './support/notifications.js';
import { publishStore } from './support/stores.js';

// The server gathers changes for up to 20 seconds before it sends them.
const DELIVERY = { timeout: 45_000 };

test('A matching offer notifies only the shopper who opted in', async ({
  admin,
  createShopper,
  openApp,
}) => {
  const store = await publishStore(admin);
  const shopper = await createShopper({ tastePrefs: ['smoky'] });
  const otherShopper = await createShopper({ tastePrefs: ['smoky'], favouriteStoreId: store.id });
  const page = await openApp({ shopper, path: `/stores/${store.id}` });
  await pressButton(page, 'Set as favourite store');
  await pressButton(page, 'Turn on');
  await getVisibleText(page, 'Offers and store news are on').waitFor();
  await pressButton(page, 'Back');

  await publishTaggedOffer(admin, store, 'smoky');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click(DELIVERY);
  await pressButton(page, /Smoked tofu for €1.49/);

  await expect(page.getByRole('dialog').getByText('Smoked tofu').first()).toBeVisible();
  expect((await otherShopper.get('/notifications')).items).toEqual([]);
});

test('A guest with a favourite store is invited to notifications after signing up', async ({
  admin,
  openApp,
  stack,
}) => {
  const store = await publishStore(admin);
  const page = await openApp({ path: `/stores/${store.id}` });
  await pressButton(page, 'Set as favourite store');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign in');
  await signUp(page, stack, { email: `${randomUUID()}@example.com`, displayName: 'Niamh' });

  await expect(page.getByRole('heading', { name: 'Hear from Bilberry Harbour?' })).toBeVisible();
});

test('Twenty list edits make one notification, for the other member', async ({
  createShopper,
  openApp,
}) => {
  const editor = await createShopper({ displayName: 'Marco' });
  const member = await createShopper();
  const list = await createSharedList({ owner: editor, member });
  const page = await openApp({ shopper: member, path: '/notifications' });

  for (let index = 0; index < 20; index += 1) {
    await addItems(editor, list, [{ text: `Item ${index}` }]);
  }
  await page.getByRole('button', { name: 'Marco made changes. 20 left to buy.' }).click(DELIVERY);

  await expect(page.getByRole('heading', { name: 'Weekly shop' })).toBeVisible();
  expect((await member.get('/notifications')).items).toHaveLength(1);
  expect((await editor.get('/notifications')).items).toEqual([]);
});
