import { getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { recordPurchase } from './support/loyalty.js';
import { addWalletCard, chargePayQr, confirmBiometrics, getPayQr } from './support/wallet.js';

test('Pay QR lifecycle', async ({ openApp, createShopper }) => {
  const shopper = await createShopper();
  await addWalletCard(shopper);
  const page = await openApp({ path: '/wallet', shopper });
  await page.clock.install();

  await pressButton(page, 'Pay in store');
  await confirmBiometrics(page);
  await expect(getPayQr(page)).toBeVisible();

  await page.clock.fastForward(60_000);
  await expect(getPayQr(page)).toBeVisible();

  await page.clock.fastForward(60_000);
  await expect(getVisibleText(page, 'This code has expired')).toBeVisible();
  await expect(getPayQr(page)).toBeHidden();
});

test('A shopper adds a card, pays, and sees the points and the receipt', async ({
  openApp,
  createShopper,
  pos,
}) => {
  const page = await openApp({ path: '/wallet', shopper: await createShopper() });
  await pressButton(page, 'Add a card');
  await pressButton(page.getByTitle('Browser').contentFrame(), 'Save card');

  await pressButton(page, 'Pay in store');
  await confirmBiometrics(page);
  const payment = await chargePayQr(page, pos);
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await expect(getVisibleText(page, '€42.80')).toBeVisible();

  await recordPurchase(pos, payment);
  await pressButton(page, /You earned 42 points/);
  await expect(getVisibleText(page, 'Party hamper')).toBeVisible();
});

test('A shopper whose card is declined pays with another', async ({
  openApp,
  createShopper,
  pos,
}) => {
  const shopper = await createShopper();
  await addWalletCard(shopper, { testCard: 'declined' });
  await addWalletCard(shopper);
  const page = await openApp({ path: '/wallet', shopper });
  await pressButton(page, 'Pay in store');
  await confirmBiometrics(page);

  await chargePayQr(page, pos);
  await expect(getVisibleText(page, 'Payment declined')).toBeVisible();

  await pressButton(page, /Visa ending 4242/);
  await confirmBiometrics(page);
  await chargePayQr(page, pos);
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
});
