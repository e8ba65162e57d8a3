import { randomUUID } from 'node:crypto';
import { getVisibleText, pressButton, signIn, signUp } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** Writes a recipe as `shopper` and tries to save it after the session has been revoked. */
async function saveRecipeWithRevokedSession(page, shopper) {
  await page.getByLabel('Title').fill('Soda bread');
  await page.getByLabel('Name of ingredient 1').fill('450 g flour\n400 ml buttermilk');
  await page.getByLabel('Step 1', { exact: true }).fill('Mix and bake.');
  // An earlier revocation would reach the app through its socket, before the button is pressed.
  const revokeSession = (route) =>
    shopper.delete('/auth/sessions/current').then(() => route.continue());
  await page.route(/\/recipes\/[\da-f-]{36}$/, revokeSession, { times: 1 });
  await pressButton(page, 'Save recipe');
}

test('A new shopper signs in with the emailed code', async ({ openApp, stack }) => {
  const page = await openApp();
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Sign in or join');

  await signUp(page, stack, { email: `${randomUUID()}@example.com`, displayName: 'Niamh' });

  await expect(page.getByRole('heading', { name: 'Hello, Niamh' })).toBeVisible();
});

test('Signing out opens Home and erases the account from the phone', async ({
  openApp,
  createShopper,
}) => {
  const shopper = await createShopper();
  const { cardNumber } = await shopper.get('/loyalty/card');
  const page = await openApp({ path: '/profile', shopper });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(cardNumber);

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`${cardNumber}|${shopper.user.email}`));
});

test('A recipe draft survives an expired session', async ({ openApp, createShopper, stack }) => {
  const shopper = await createShopper();
  const page = await openApp({ path: '/recipe-editor', shopper });
  await saveRecipeWithRevokedSession(page, shopper);

  await pressButton(page, 'Sign in');
  await signIn(page, stack, shopper.user.email);
  await pressButton(page, 'Save recipe');

  await expect(getVisibleText(page, '400 ml buttermilk')).toBeVisible();
});

test("Another account does not see an expired session's recipe draft", async ({
  openApp,
  createShopper,
  stack,
}) => {
  const [shopper, otherShopper] = [await createShopper(), await createShopper()];
  const page = await openApp({ path: '/recipe-editor', shopper });
  await saveRecipeWithRevokedSession(page, shopper);

  await pressButton(page, 'Sign in');
  await signIn(page, stack, otherShopper.user.email);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('');
});
