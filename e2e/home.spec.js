import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { swipeLeft } from './support/touch.js';

const { version: appVersion } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url)),
);

test('Tutorial', async ({ openApp }) => {
  const page = await openApp({ isFirstLaunch: true });
  const firstCard = page.getByRole('heading', { name: 'Find your store' });
  await expect(firstCard).toBeVisible();

  await pressButton(page, 'Skip');
  await page.waitForFunction(() => localStorage.getItem('bilberry:tutorial')?.includes('true'));
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Fresh picks flyer/ })).toBeVisible();
  await expect(firstCard).toBeHidden();

  await pressButton(page, 'Tutorial');
  await expect(firstCard).toBeVisible();
  await swipeLeft(page);
  await expect(page.getByRole('heading', { name: 'Never miss an offer' })).toBeVisible();
});

test('In-app review', async ({ openApp, admin }) => {
  const comment = `The flyers are handy. ${randomUUID()}`;
  const page = await openApp();

  await pressButton(page, 'Rate the app');
  await pressButton(page, '4 stars', 'radio');
  await page.getByLabel('Comment (optional)').fill(comment);
  await pressButton(page, 'Send review');

  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
  const { items } = await admin.get('/admin/reviews');
  expect(items.filter((review) => review.comment === comment)).toMatchObject([
    { stars: 4, appVersion },
  ]);
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Thanks for rating' })).toBeVisible();
});
