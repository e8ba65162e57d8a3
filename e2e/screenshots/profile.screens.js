import { blockApi, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';

test('profile and deletion', async ({ anna, openApp }) => {
  const page = await openApp({ shopper: anna, path: '/profile' });
  await page.getByText('Your shopping').waitFor();
  await captureScreen(page, 'profile');

  await pressButton(page, 'Delete my account');
  await page.getByText(/^Your card and/).waitFor();
  await captureScreen(page, 'profile-deletion');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'profile-deletion-dialog');
});

test('profile with a long name, offline', async ({ createShopper, openApp, stack }) => {
  const displayName = 'Maria Concetta Ní Mhuircheartaigh-Featherstonehaugh';
  const page = await openApp({ shopper: await createShopper({ displayName }), path: '/profile' });
  await pressButton(page, 'Change your name');
  await captureScreen(page, 'profile-name');

  await pressButton(page, 'Close');
  await blockApi(page, stack);
  await pressButton(page, /Download my data/);
  await captureScreen(page, 'profile-offline');
});
