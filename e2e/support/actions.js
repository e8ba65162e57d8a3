import { readVerificationCode } from '@bilberry/dev/mailbox.js';

/** Taps the control with the accessible `name`: an exact string or a regular expression. */
export function pressButton(pageOrLocator, name, role = 'button') {
  return pageOrLocator.getByRole(role, { name, exact: true }).click();
}

/** Locates `text` on the current screen. Covered screens stay in the document. */
export function getVisibleText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden=true] *)'));
}

export function updateDevice(page, changes) {
  return page.evaluate((deviceChanges) => window.fakeDevice.update(deviceChanges), changes);
}

/** Fails every API request, while the preview itself can still reload. Returns the undo function. */
export async function blockApi(page, stack) {
  const urlPattern = `${stack.urls.api}/**`;
  // A phone keeps images in its disk cache.
  await page.route(urlPattern, (route) =>
    route.request().resourceType() === 'image' ? route.continue() : route.abort(),
  );
  return () => page.unroute(urlPattern);
}

/** Completes the open sign-in screen with the code from the mailbox. */
export async function signIn(page, stack, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Send my code');
  const codeField = page.getByLabel('8-digit code');
  await codeField.waitFor();
  await codeField.fill(await readVerificationCode(stack.urls.mailbox, email));
}

/** Completes the open sign-in screen as a new user. */
export async function signUp(page, stack, { email, displayName }) {
  await signIn(page, stack, email);
  await page.getByLabel('Your name').fill(displayName);
  await pressButton(page, 'Start shopping');
}
