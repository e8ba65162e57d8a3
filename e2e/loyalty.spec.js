import { randomInt, randomUUID } from 'node:crypto';
import { getVisibleText, pressButton, signUp } from './support/actions.js';
import { decodeBarcode } from './support/barcodes.js';
import { expect, test } from './support/fixtures.js';
import { addPoints, recordPurchase } from './support/loyalty.js';

// A demo reward that costs 500 points.
const REWARD_NAME = /Two cotton tote bags/;

test('Redemption gate', async ({ admin, createShopper, openApp }) => {
  const shopper = await createShopper();
  await addPoints(admin, shopper, 400);
  const page = await openApp({ path: '/rewards', shopper });

  await pressButton(page, REWARD_NAME);

  await expect(getVisibleText(page, 'You need 100 more points.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Redeem' })).toBeDisabled();
});

test('a guest signs in, earns points and collects a reward', async ({ openApp, pos, stack }) => {
  const page = await openApp({ path: '/card' });

  await test.step('sign in and return to the card', async () => {
    await pressButton(page, 'Sign in');
    await signUp(page, stack, { email: `${randomUUID()}@example.com`, displayName: 'Niamh' });
    await expect(getVisibleText(page, 'Show this at the checkout')).toBeVisible();
  });

  await test.step('scan the card and see the points arrive', async () => {
    const cardNumber = await decodeBarcode(page.getByLabel('Loyalty card barcode'));
    await recordPurchase(pos, { cardNumber, amount: '520.40' });
    await expect(getVisibleText(page, '520')).toBeVisible();
  });

  await test.step('open the receipt', async () => {
    await pressButton(page, /^Statement/);
    await pressButton(page, /^Bilberry Riverside/);
    await expect(getVisibleText(page, 'Party hamper')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('redeem and collect a reward', async () => {
    await pressButton(page, /^Rewards/);
    await pressButton(page, REWARD_NAME);
    await pressButton(page, 'Redeem');
    await pressButton(page, 'Spend points');
    const redemptionCode = await decodeBarcode(page.getByLabel('Collection code'));
    await pos.post(`/pos/redemptions/${redemptionCode}/confirm`, { scanId: randomUUID() });
    await expect(getVisibleText(page, 'Collected')).toBeVisible();
    await pressButton(page, 'See all rewards');
    await expect(getVisibleText(page, 'You have 20 points')).toBeVisible();
  });
});

test('the barcode decodes in both themes', async ({ anna, openApp }) => {
  const { cardNumber } = await anna.get('/loyalty/card');
  const page = await openApp({ path: '/card', shopper: anna });

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const decodedNumber = await decodeBarcode(page.getByLabel('Loyalty card barcode'));
    expect(decodedNumber, colorScheme).toBe(cardNumber);
  }
});

test('Redeem after a lost response spends once', async ({ admin, createShopper, openApp }) => {
  const shopper = await createShopper();
  await addPoints(admin, shopper, 1200);
  const page = await openApp({ path: '/rewards', shopper });
  const dropResponse = (route) => route.fetch().then(() => route.abort('timedout'));
  await page.route('**/redeem', dropResponse, { times: 1 });
  await pressButton(page, REWARD_NAME);
  await pressButton(page, 'Redeem');
  await pressButton(page, 'Spend points');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await pressButton(page, 'Back');

  await pressButton(page, REWARD_NAME);
  await pressButton(page, 'Redeem');

  await expect(getVisibleText(page, 'Ready to collect')).toBeVisible();
  expect((await shopper.get('/loyalty/card')).pointsBalance).toBe(700);
});

test('cancelling a reward restores the points', async ({ admin, createShopper, openApp }) => {
  const shopper = await createShopper();
  await addPoints(admin, shopper, 500);
  const reward = await admin.get('/admin/rewards/TOTE-BAGS');
  await shopper.post(`/rewards/${reward.id}/redeem`, { id: randomUUID() });
  const page = await openApp({ path: '/rewards', shopper });
  await pressButton(page, 'My rewards (1)', 'tab');
  await pressButton(page, REWARD_NAME);

  await pressButton(page, 'Cancel reward');
  await pressButton(page, 'Yes, cancel');
  await pressButton(page, 'See all rewards');

  await expect(getVisibleText(page, 'You have 500 points')).toBeVisible();
});

test('linking an imported card adds its points', async ({ admin, createShopper, openApp }) => {
  const cardNumber = `634${randomInt(1e9, 1e10)}`;
  const csv = `cardNumber,pin,pointsBalance\n${cardNumber},0421,860`;
  await admin.post('/admin/loyalty-cards/import', Buffer.from(csv));
  const page = await openApp({ path: '/card', shopper: await createShopper() });

  await pressButton(page, /^I already have a card/);
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('PIN', { exact: true }).fill('0421');
  await pressButton(page, 'Link card');

  await expect(getVisibleText(page, '860')).toBeVisible();
});
