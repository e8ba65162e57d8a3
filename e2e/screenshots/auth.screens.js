import { randomUUID } from 'node:crypto';
import { readVerificationCode } from '@bilberry/dev/mailbox.js';
import { blockApi, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';

test('sign-in', async ({ openApp, stack }) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp({ path: '/sign-in' });
  await page.getByLabel('Email').waitFor();
  await captureScreen(page, 'auth-email');

  const unblockApi = await blockApi(page, stack);
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send my code');
  await captureScreen(page, 'auth-email-offline');

  await unblockApi();
  await pressButton(page, 'Retry');
  await page.getByLabel('8-digit code').fill('00000000');
  await captureScreen(page, 'auth-code-incorrect');

  await page.getByLabel('8-digit code').fill(await readVerificationCode(stack.urls.mailbox, email));
  await page.getByLabel('Your name').waitFor();
  await captureScreen(page, 'auth-name');
});

test('drawer and sign-out', async ({ openApp, anna }) => {
  const page = await openApp({ shopper: anna });
  await pressButton(page, 'Open menu');
  await captureScreen(page, 'auth-drawer');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'auth-sign-out');
});

test('drawer for a guest', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Open menu');
  await captureScreen(page, 'auth-drawer-guest');
});
