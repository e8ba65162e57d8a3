import { randomUUID } from 'node:crypto';
import { blockApi, getVisibleText, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { addPoints, recordPurchase } from '../support/loyalty.js';
import { captureScreen } from './capture.js';

test('loyalty card', async ({ anna, openApp, stack }) => {
  const page = await openApp({ shopper: anna });
  await pressButton(page, 'Show card');
  await captureScreen(page, 'loyalty-card');

  await blockApi(page, stack);
  await page.reload();
  await captureScreen(page, 'loyalty-card-offline');

  await pressButton(page, /^Points balance/);
  await captureScreen(page, 'loyalty-history-offline');
});

test('statement', async ({ anna, openApp }) => {
  const page = await openApp({ path: '/statement', shopper: anna });
  await page.getByLabel(/^Spending by month/).waitFor();
  await captureScreen(page, 'loyalty-statement');

  await pressButton(page, 'Show the figures');
  await captureScreen(page, 'loyalty-statement-figures');

  await page
    .getByRole('button', { name: /points$/ })
    .first()
    .click();
  await captureScreen(page, 'loyalty-receipt');
});

test('new cardholder', async ({ createShopper, openApp }) => {
  const displayName = 'Aoibheann Ní Shúilleabháin-Featherstonehaugh';
  const page = await openApp({ path: '/card', shopper: await createShopper({ displayName }) });
  await page.getByLabel('Loyalty card barcode').waitFor();
  await captureScreen(page, 'loyalty-card-new');

  await pressButton(page, /^Statement/);
  await captureScreen(page, 'loyalty-statement-empty');

  await page.goto('/rewards');
  await pressButton(page, 'My rewards', 'tab');
  await captureScreen(page, 'loyalty-redemptions-empty');

  await page.goto('/link-card');
  await page.getByLabel('Card number').fill('6340 0000 0000 1');
  await page.getByLabel('PIN', { exact: true }).fill('0000');
  await pressButton(page, 'Link card');
  await captureScreen(page, 'loyalty-link-refused');
});

test('refunded purchase', async ({ createShopper, openApp, pos }) => {
  const shopper = await createShopper();
  const { cardNumber } = await shopper.get('/loyalty/card');
  const desc = 'ORGANIC DRY-AGED IRISH HEREFORD RIB OF BEEF ON THE BONE, FAMILY SIZE';
  const lines = [
    { desc, qty: 2.345, total: '1250.00', discount: '110.50' },
    { desc: 'Voucher', total: '-5.00' },
  ];
  const purchase = await recordPurchase(pos, { cardNumber, amount: '1245.00', lines });
  await pos.post('/pos/refunds', { ...purchase, refundId: randomUUID(), amount: '200.00' });
  const page = await openApp({ path: '/statement', shopper });
  await page.getByLabel(/^Spending by month/).waitFor();
  await captureScreen(page, 'loyalty-statement-refunded');

  await pressButton(page, /refunded/);
  await captureScreen(page, 'loyalty-receipt-refunded');

  await page.goto('/points');
  await getVisibleText(page, 'Refund').waitFor();
  await captureScreen(page, 'loyalty-history');
});

test('rewards', async ({ admin, createShopper, openApp, pos }) => {
  const shopper = await createShopper();
  await addPoints(admin, shopper, 640);
  const page = await openApp({ path: '/rewards', shopper });
  await page.getByText('Seasonal bouquet', { exact: true }).waitFor();
  await captureScreen(page, 'loyalty-rewards');

  await pressButton(page, /^Stovetop coffee maker/);
  await captureScreen(page, 'loyalty-reward-unaffordable');

  await pressButton(page, 'Back');
  await pressButton(page, /^Two cotton tote bags/);
  await pressButton(page, 'Redeem');
  await captureScreen(page, 'loyalty-reward-confirmation');

  await pressButton(page, 'Spend points');
  await captureScreen(page, 'loyalty-redemption');

  await pressButton(page, 'Cancel reward');
  await pressButton(page, 'Yes, cancel');
  await captureScreen(page, 'loyalty-redemption-cancelled');

  const reward = await admin.get('/admin/rewards/COFFEE');
  const { redemptionCode } = await shopper.post(`/rewards/${reward.id}/redeem`, {
    id: randomUUID(),
  });
  await pressButton(page, 'See all rewards');
  await pressButton(page, 'My rewards (1)', 'tab');
  await captureScreen(page, 'loyalty-redemptions');

  await pressButton(page, /^Coffee and a pastry/);
  await pos.post(`/pos/redemptions/${redemptionCode}/confirm`, { scanId: randomUUID() });
  await getVisibleText(page, 'Enjoy your reward').waitFor();
  await captureScreen(page, 'loyalty-redemption-collected');
});
