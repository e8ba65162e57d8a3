import { blockApi, getVisibleText, pressButton, updateDevice } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { recordPurchase } from '../support/loyalty.js';
import { addWalletCard, chargePayQr, confirmBiometrics, getPayQr } from '../support/wallet.js';
import { captureScreen } from './capture.js';

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, name);
}

test('adding and removing a card', async ({ openApp, createShopper, stack }) => {
  const page = await openApp({ path: '/wallet', shopper: await createShopper() });
  await captureWithText(page, 'Add your first card', 'wallet-empty');

  await pressButton(page, 'Add a card');
  const hostedPage = page.getByTitle('Browser').contentFrame();
  await hostedPage.getByLabel('Bilberry Card').check();
  await captureScreen(page, 'wallet-hosted-page');

  await pressButton(hostedPage, 'Save card');
  await pressButton(page, /Bilberry Card ending 4444/);
  await pressButton(page, 'Remove card');
  await captureScreen(page, 'wallet-remove');

  await blockApi(page, stack);
  await pressButton(page, 'Remove');
  await captureScreen(page, 'wallet-card-offline');
});

test('paying', async ({ openApp, createShopper, pos }) => {
  const shopper = await createShopper();
  await addWalletCard(shopper, { testCard: 'declined' });
  await addWalletCard(shopper, { testCard: 'loyaltyLinked' });
  const page = await openApp({ path: '/wallet', shopper });
  await pressButton(page, 'Pay in store');
  await confirmBiometrics(page);
  await getPayQr(page).waitFor();
  await captureScreen(page, 'pay-code');

  await chargePayQr(page, pos);
  await captureWithText(page, 'Payment declined', 'pay-declined');

  await pressButton(page, /Bilberry Card ending 4444/);
  await confirmBiometrics(page);
  await recordPurchase(pos, await chargePayQr(page, pos));
  await captureWithText(page, 'You earned 42 points', 'pay-paid');

  await pressButton(page, 'Done');
  await captureWithText(page, 'Recent payments', 'wallet');
});

test('a gateway timeout', async ({ openApp, createShopper, pos }) => {
  const shopper = await createShopper();
  await addWalletCard(shopper, { testCard: 'timeoutBeforeCharge' });
  const page = await openApp({ path: '/wallet', shopper });
  await pressButton(page, 'Pay in store');
  await confirmBiometrics(page);

  await Promise.all([
    chargePayQr(page, pos),
    captureWithText(page, 'Confirming your payment', 'pay-pending'),
  ]);
  await captureWithText(page, 'Payment cancelled', 'pay-cancelled');
});

test('reasons why there is no code', async ({ openApp, createShopper }) => {
  const shopper = await createShopper();
  await addWalletCard(shopper);
  const deviceState = { authenticationResult: 'noScreenLock' };
  const page = await openApp({ path: '/wallet', shopper, deviceState });
  await pressButton(page, 'Pay in store');
  await captureWithText(page, 'Set a screen lock to pay', 'pay-no-screen-lock');

  await updateDevice(page, { authenticationResult: 'confirmed' });
  await pressButton(page, 'Try again');
  await getPayQr(page).waitFor();
  await shopper.post('/wallet/pay-token');
  await captureWithText(page, 'This code has expired', 'pay-expired');

  await updateDevice(page, { isOnline: false });
  await pressButton(page, 'Get a new code');
  await captureWithText(page, 'Payment needs a connection', 'pay-offline');
});
