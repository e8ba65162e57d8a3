import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  advanceTime,
  enterText,
  failWithNetworkError,
  failWithStatus,
  pressButton,
  renderApp,
  respondAfterDelay,
  TEST_USER,
  updateDevice,
} from '../../../testing';
import { RIVERSIDE } from '../testing';

const ROUTES = {
  'GET /stores/store-1': RIVERSIDE,
  'POST /auth/codes': { challengeId: 'challenge-1' },
  'POST /auth/sessions': { token: 'new-token', user: TEST_USER },
};

function renderDetail({ routes, ...options } = {}) {
  return renderApp({ path: '/stores/store-1', routes: { ...ROUTES, ...routes }, ...options });
}

async function signIn(device) {
  await updateDevice(device, { incomingUrl: 'bilberry://sign-in' });
  await enterText('Email', TEST_USER.email);
  await pressButton('Send my code');
  await enterText('8-digit code', '12345678');
  await screen.findByRole('button', { name: 'Directions' });
  await advanceTime(0);
}

function listSentFavourites(server) {
  return server.getRequests('PATCH /me').map(({ data }) => data.favouriteStoreId);
}

test("opens directions in the platform's map app", async () => {
  const expectedUrls = {
    ios: 'https://maps.apple.com/?daddr=53.3472,-6.2592',
    android: 'geo:53.3472,-6.2592?q=53.3472,-6.2592(Bilberry%20Riverside)',
  };
  const { device } = await renderDetail();

  await pressButton('Directions');

  expect(device.getCalls('openUrl')).toEqual([expectedUrls[Platform.OS]]);
});

test('says when no app can open directions', async () => {
  const { services } = await renderDetail();
  jest.spyOn(services.links, 'openUrl').mockRejectedValue(new Error('No Activity found'));

  await pressButton('Directions');

  expect(await screen.findByText('Install a map app to get directions.')).toBeVisible();
});

test('hides booking unless queueActive is true', async () => {
  await renderDetail();
  await screen.findByText('Opening hours');

  expect(screen.queryByText('Book entry')).toBeNull();
});

test('hides "Book entry" after the queue is deactivated while the screen is open', async () => {
  const routes = { 'GET /stores/store-1': { ...RIVERSIDE, queueActive: true } };
  const { server } = await renderDetail({ routes });
  await screen.findByText('Book entry');
  server.setRoutes(ROUTES);

  await advanceTime(31_000);

  expect(screen.queryByText('Book entry')).toBeNull();
});

test("shows the usual hours beside this week's special day", async () => {
  const specialDays = [{ date: '2027-01-13', closed: true }];

  await renderDetail({ routes: { 'GET /stores/store-1': { ...RIVERSIDE, specialDays } } });

  expect(await screen.findByText('Usual hours: 10:00 – 21:00')).toBeVisible();
});

test("clears a user's favourite on the server", async () => {
  const { server } = await renderDetail({ user: { ...TEST_USER, favouriteStoreId: 'store-1' } });

  await pressButton('Remove as favourite store');

  expect(listSentFavourites(server)).toEqual([null]);
});

test('keeps a new favourite when an earlier GET /me answers after it', async () => {
  await renderDetail({ routes: { 'GET /me': respondAfterDelay(5000, TEST_USER) } });
  await pressButton('Set as favourite store');

  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Remove as favourite store' })).toBeVisible();
});

test('restores the star when saving the favourite fails', async () => {
  await renderDetail({ routes: { 'PATCH /me': failWithNetworkError() } });

  await pressButton('Set as favourite store');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Set as favourite store' })).toBeVisible();
});

test("keeps a guest's favourite across an offline restart", async () => {
  const { restartApp } = await renderDetail({ user: null });
  await pressButton('Set as favourite store');

  await restartApp({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Remove as favourite store' })).toBeVisible();
});

test("sends a guest's favourite once at sign-in", async () => {
  const { device, server, restartApp } = await renderDetail({ user: null });
  await pressButton('Set as favourite store');

  await signIn(device);
  await restartApp();

  expect(listSentFavourites(server)).toEqual(['store-1']);
});

test("sends a guest's favourite again at the next start after a network error", async () => {
  const routes = { 'PATCH /me': failWithNetworkError() };
  const { device, server, restartApp } = await renderDetail({ user: null, routes });
  await pressButton('Set as favourite store');
  await signIn(device);

  await restartApp();

  expect(listSentFavourites(server)).toEqual(['store-1', 'store-1']);
});

test('drops the cached copy of a withdrawn store', async () => {
  const { server, restartApp } = await renderDetail();
  server.setRoutes({ 'GET /stores/store-1': failWithStatus(404, { code: 'STORE_NOT_FOUND' }) });

  await restartApp();

  expect(await screen.findByText("This isn't available")).toBeVisible();
});
