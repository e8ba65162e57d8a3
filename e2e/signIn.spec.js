import { randomUUID } from 'node:crypto';
import { pressButton, signUp } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('A new shopper signs in with the emailed code', async ({ openApp, stack }) => {
  const page = await openApp();
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Sign in or join');

  await signUp(page, stack, { email: `${randomUUID()}@example.com`, displayName: 'Niamh' });

  await expect(page.getByRole('heading', { name: 'Hello, Niamh' })).toBeVisible();
});
