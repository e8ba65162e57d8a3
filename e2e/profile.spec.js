import { json as readJson } from 'node:stream/consumers';
import { getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createSharedList } from './support/lists.js';

test('A shopper downloads their data', async ({ createShopper, openApp }) => {
  const shopper = await createShopper({ displayName: 'Niamh' });
  const page = await openApp({ shopper, path: '/profile' });
  const download = page.waitForEvent('download');

  await pressButton(page, /Download my data/);

  const data = await readJson(await (await download).createReadStream());
  expect(data.profile.displayName).toBe('Niamh');
});

test('A list that is handed over survives the deletion of the account', async ({
  createShopper,
  openApp,
}) => {
  const [owner, member] = [await createShopper(), await createShopper()];
  await createSharedList({ owner, member, name: 'Weekly shop' });
  await createSharedList({ owner, member, name: 'Party' });
  const page = await openApp({ shopper: owner, path: '/profile' });

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Hand over Weekly shop');
  await pressButton(page, 'Hand over');
  await getVisibleText(page, '“Weekly shop” has a new owner').waitFor();
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'Your account has been deleted')).toBeVisible();
  expect((await member.get('/lists')).items.map(({ name }) => name)).toEqual(['Weekly shop']);
});
