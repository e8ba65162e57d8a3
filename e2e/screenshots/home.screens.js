import { blockApi, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';

function waitForFlyers(page) {
  return page.getByRole('button', { name: /^Fresh picks flyer/ }).waitFor();
}

test('home', async ({ openApp, anna, stack }) => {
  const page = await openApp({ shopper: anna });
  await waitForFlyers(page);
  await captureScreen(page, 'home');

  await blockApi(page, stack);
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'home-offline');
});

test('home for a guest', async ({ openApp }) => {
  const page = await openApp();
  await waitForFlyers(page);
  await captureScreen(page, 'home-guest');
});

test('home for a new shopper with a long name', async ({ openApp, createShopper }) => {
  const shopper = await createShopper({
    displayName: 'Maximiliana-Wilhelmina-Josephine Ní Bhriain',
  });
  const page = await openApp({ shopper });
  await waitForFlyers(page);
  await captureScreen(page, 'home-new-shopper');
});

test('tutorial', async ({ openApp }) => {
  const page = await openApp({ isFirstLaunch: true });
  await page.getByRole('heading', { name: 'Find your store' }).waitFor();
  await captureScreen(page, 'tutorial-1');
  for (const cardNumber of [2, 3, 4, 5]) {
    await pressButton(page, 'Next');
    await captureScreen(page, `tutorial-${cardNumber}`);
  }
});

test('review', async ({ openApp, stack }) => {
  const page = await openApp({ path: '/rate' });
  await pressButton(page, 'Send review');
  await captureScreen(page, 'review-empty');

  const unblockApi = await blockApi(page, stack);
  await pressButton(page, '4 stars', 'radio');
  await page.getByLabel('Comment (optional)').fill('The shared list saves us a trip every week.');
  await pressButton(page, 'Send review');
  await captureScreen(page, 'review-offline');

  await unblockApi();
  await pressButton(page, 'Retry');
  await captureScreen(page, 'review-sent');
});
