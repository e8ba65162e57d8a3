import { randomUUID } from 'node:crypto';
import { getVisibleText, pressButton, signUp, updateDevice } from './support/actions.js';
import { decodeBarcode } from './support/barcodes.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { addItem, createList, getItem, joinList } from './support/lists.js';
import { getCentre, swipeLeft } from './support/touch.js';

const test = baseTest.extend({
  /** Opens a new shopper's list with `items`, and returns `{ page, shopper, list }`. */
  openList: ({ openApp, createShopper }, provide) =>
    provide(async (items) => {
      const shopper = await createShopper();
      const list = await createList(shopper, { items });
      const page = await openApp({ shopper, path: `/lists/${list.id}` });
      await page.getByLabel('Add an item').waitFor();
      return { page, shopper, list };
    }),
});

async function readItemTexts(shopper, list) {
  const { items } = await shopper.get(`/lists/${list.id}`);
  return items.map((item) => item.text);
}

test('Barcode add', async ({ openList }) => {
  const { page } = await openList();
  await pressButton(page, 'Scan a barcode');
  await pressButton(page, 'Continue');
  await page.getByTestId('camera').waitFor();

  await updateDevice(page, { scannedBarcode: '0050000463916' });
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Edit Coffee creamer, quantity 1' })).toBeVisible();
});

test('Shared list sync', async ({ openList, openApp, createShopper }) => {
  const { page } = await openList([{ text: 'Milk' }, { text: 'Tea' }]);
  await pressButton(page, 'Share list');
  const inviteUrl = await decodeBarcode(page.getByRole('img', { name: 'Invite QR code' }));
  await pressButton(page, 'Close');
  const shopper = await createShopper({ displayName: 'Marco' });
  const memberPage = await openApp({ shopper, path: new URL(inviteUrl).pathname });

  await getItem(memberPage, 'Milk').click();

  await expect(getItem(page, 'Milk')).toBeChecked({ timeout: 10_000 });
  await expect(getVisibleText(page, '2 members · 1 to buy')).toBeVisible();
});

test('Offline list editing', async ({ openList, openApp, createShopper }) => {
  const { page, shopper, list } = await openList();
  const member = await createShopper();
  await joinList(shopper, list, member);
  const memberPage = await openApp({ shopper: member, path: `/lists/${list.id}` });
  await page.context().setOffline(true);
  await addItem(page, 'Birthday candles');
  await addItem(page, 'Balloons');
  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(2);

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(0);
  await expect(memberPage.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  expect(await readItemTexts(shopper, list)).toEqual(['Birthday candles', 'Balloons']);
});

test('A signed-out invitee joins after signing in', async ({ openApp, createShopper, stack }) => {
  const owner = await createShopper();
  const list = await createList(owner, { items: [{ text: 'Milk' }] });
  const { code } = await owner.post(`/lists/${list.id}/invites`);
  const page = await openApp({ path: `/invites/${code}` });

  await pressButton(page, 'Sign in');
  await signUp(page, stack, { email: `${randomUUID()}@example.com`, displayName: 'Niamh' });

  await expect(getItem(page, 'Milk')).toBeVisible();
});

test('A search with a typo adds the catalogue product', async ({ openList }) => {
  const { page } = await openList();

  await page.getByLabel('Add an item').fill('mozarella');
  await pressButton(page, 'Add Mozzarella 125 g');

  await expect(getItem(page, 'Mozzarella 125 g')).toBeVisible();
});

test('The add field keeps its text and focus through an addition and a sync', async ({
  openList,
}) => {
  const { page, shopper, list } = await openList();
  await addItem(page, 'Milk');
  await page.keyboard.type('Ban');

  await shopper.patch(`/lists/${list.id}`, { name: 'Party' });

  await expect(page.getByRole('heading', { name: 'Party' })).toBeVisible();
  await expect(page.getByLabel('Add an item')).toBeFocused();
  await expect(page.getByLabel('Add an item')).toHaveValue('Ban');
});

test('Undo restores an item that a swipe deleted', async ({ openList }) => {
  const { page, shopper, list } = await openList([{ text: 'Milk' }]);
  const { y } = await getCentre(getItem(page, 'Milk'));
  await swipeLeft(page, { x: 280, y });
  await expect.poll(() => readItemTexts(shopper, list)).toEqual([]);

  await pressButton(page, 'Undo');

  await expect(getItem(page, 'Milk')).not.toBeChecked();
  await expect.poll(() => readItemTexts(shopper, list)).toEqual(['Milk']);
});
