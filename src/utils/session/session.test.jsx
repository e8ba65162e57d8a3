import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  failWithNetworkError,
  failWithStatus,
  pressButton,
  renderApp,
  updateDevice,
} from '../../testing';

const SIGN_OUT_ROUTE = 'DELETE /auth/sessions/current';

// The drawer is revealed by an animation on the UI thread, which Jest does not run.
function findMenuItem(name) {
  return screen.findByText(name, { includeHiddenElements: true });
}

async function signOutFromMenu() {
  fireEvent.press(await findMenuItem('Sign out'));
  await pressButton('Sign out');
}

test('deletes the session token after a 401', async () => {
  const { services } = await renderApp({ routes: { 'GET /me': failWithStatus(401) } });

  await screen.findByText('You have been signed out. Please sign in again.');

  expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
});

test('keeps the session after a network error', async () => {
  await renderApp({ routes: { 'GET /me': failWithNetworkError() } });

  expect(await findMenuItem('Sign out')).toBeOnTheScreen();
});

test('keeps the session if another stored slice is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await renderApp({ storage: { 'bilberry:browsingCache': '{"version":1,"sta' } });

  expect(await findMenuItem('Sign out')).toBeOnTheScreen();
});

test('revokes the session on sign-out', async () => {
  const { server } = await renderApp({ routes: { [SIGN_OUT_ROUTE]: null } });

  await signOutFromMenu();

  expect(server.getRequests(SIGN_OUT_ROUTE)[0].headers.Authorization).toBe('Bearer test-token');
});

test('revokes the session on reconnection after an offline sign-out', async () => {
  const { server, device } = await renderApp({
    device: { isOnline: false },
    routes: { [SIGN_OUT_ROUTE]: null },
  });
  await signOutFromMenu();

  await updateDevice(device, { isOnline: true });

  await waitFor(() => expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1));
});

test('reads a cached response after an offline restart', async () => {
  const { restartApp } = await renderApp();

  await restartApp({ isOnline: false });

  expect(await findMenuItem('Wallet')).toBeOnTheScreen();
});
