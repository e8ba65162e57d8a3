import { randomUUID } from 'node:crypto';
import { test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';

// The screens that load one resource, each with an id that does not exist.
const DETAIL_PATHS = {
  store: `/stores/${randomUUID()}`,
  flyer: `/flyers/${randomUUID()}`,
  list: `/lists/${randomUUID()}`,
  recipe: `/recipes/${randomUUID()}`,
  cookbook: `/cookbooks/${randomUUID()}`,
  receipt: `/purchases/${randomUUID()}`,
  reward: `/rewards/${randomUUID()}`,
  redemption: `/redemptions/${randomUUID()}`,
};

const PATHS = {
  ...DETAIL_PATHS,
  home: '/',
  card: '/card',
  lists: '/lists',
  recipes: '/recipes',
  offers: '/offers',
  statement: '/statement',
  rewards: '/rewards',
  wallet: '/wallet',
  bookings: '/bookings',
  inbox: '/notifications',
  settings: '/notifications/settings',
};

for (const [name, path] of Object.entries(PATHS)) {
  test(`${name} with no connection and no cache`, async ({ openApp, anna }) => {
    const page = await openApp({ path, shopper: anna, isApiBlocked: true });
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, `uncached-${name}`);
  });
}

for (const [name, path] of Object.entries(DETAIL_PATHS)) {
  test(`${name} that does not exist`, async ({ openApp, anna }) => {
    const page = await openApp({ path, shopper: anna });
    await captureScreen(page, `missing-${name}`);
  });
}

for (const name of ['card', 'wallet']) {
  test(`${name} for a guest`, async ({ openApp }) => {
    const page = await openApp({ path: PATHS[name] });
    await captureScreen(page, `guest-${name}`);
  });
}

test('server error', async ({ openApp, anna, stack }) => {
  const page = await openApp({ path: '/profile', shopper: anna });
  await page.route(`${stack.urls.api}/purchases**`, (route) => route.fulfill({ status: 500 }));
  await page.goto('/statement');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'server-error');
});
