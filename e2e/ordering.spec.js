import { pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('A shopper opens the shop signed in, orders, and cannot reuse the token', async ({
  openApp,
  createShopper,
}) => {
  const shopper = await createShopper({ displayName: '<b>Niamh</b>' });
  const page = await openApp({ path: '/shop', shopper });
  const shop = page.getByTitle('Online shop').contentFrame();
  await expect(shop.getByText('Signed in as <b>Niamh</b>')).toBeVisible();

  await shop.getByLabel('Whole milk').selectOption('2');
  await shop.getByLabel('Deliver to my home').check();
  await shop.getByLabel('Address').fill('1 <i>Main</i> Street');
  await pressButton(shop, 'Place order');
  await expect(shop.getByText('Delivery to 1 <i>Main</i> Street')).toBeVisible();

  await page.goto(await shop.owner().getAttribute('src'));
  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
});

test("An order's notification opens that order", async ({ openApp, createShopper }) => {
  const page = await openApp({ path: '/shop', shopper: await createShopper() });
  const shop = page.getByTitle('Online shop').contentFrame();
  await shop.getByLabel('Bananas').selectOption('3');
  await pressButton(shop, 'Place order');
  await expect(shop.getByRole('heading', { name: 'Confirmed' })).toBeVisible();

  await page.goto('/notifications');
  await pressButton(page, /Thanks for your order/);

  await expect(shop.getByText('3 × Bananas')).toBeVisible();
});
