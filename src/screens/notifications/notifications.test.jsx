import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  failWithNetworkError,
  getSwitchState,
  pressButton,
  renderApp,
  updateDevice,
} from '../../testing';
import { RIVERSIDE } from '../stores/testing';
import { buildInbox, buildNotification, DEFAULT_PREFERENCES } from './testing';

const NOTIFICATION = buildNotification();

function renderWithInbox({ items = [NOTIFICATION], routes, ...options } = {}) {
  return renderApp({
    ...options,
    routes: {
      'GET /notifications': buildInbox(items),
      'GET /me/notification-preferences': DEFAULT_PREFERENCES,
      ...routes,
    },
  });
}

describe('inbox', () => {
  test('updates the count on the bell after a socket event', async () => {
    const { server, emitSocketEvent } = await renderWithInbox({ items: [] });
    server.setRoutes({ 'GET /notifications': buildInbox([NOTIFICATION]) });

    await emitSocketEvent('inbox:changed');

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });

  test('opens the subject of a pressed notification', async () => {
    await renderWithInbox({ path: '/notifications' });

    await pressButton(/^Unread, New bakery/);

    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeVisible();
  });

  test('marks a notification with an unknown path as read in place', async () => {
    const items = [buildNotification({ path: '/future-feature' })];
    await renderWithInbox({ path: '/notifications', items });

    await pressButton(/^Unread, New bakery/);

    expect(await screen.findByLabelText(/^New bakery/)).toBeVisible();
  });

  test('marks all as read up to the newest displayed notification', async () => {
    const { server } = await renderWithInbox({ path: '/notifications' });

    await pressButton('Mark all as read');

    const [{ data }] = server.getRequests('POST /notifications/read');
    expect(data).toEqual({ until: '2027-01-11T09:00:00.000Z' });
  });

  test('opens offline after a restart', async () => {
    const { restartApp } = await renderWithInbox({ path: '/notifications' });

    await restartApp({ isOnline: false });

    expect(screen.getByText('New bakery')).toBeVisible();
  });
});

describe('delivery', () => {
  test('sends the push token to the server', async () => {
    const { server } = await renderWithInbox();

    const [{ data }] = server.getRequests('PUT /me/push-token');
    expect(data).toEqual({ pushToken: 'fake-push-token' });
  });

  test('unregisters the phone on sign-out', async () => {
    const { device } = await renderWithInbox({ path: '/profile' });

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(device.state.isPushRegistered).toBe(false);
  });

  test('shows a notification that arrives while the app is open', async () => {
    const app = await renderWithInbox({ items: [], device: { pushPermission: 'granted' } });
    app.server.setRoutes({ 'GET /notifications': buildInbox([NOTIFICATION]) });

    await app.emitSocketEvent('inbox:changed');

    expect(await screen.findByText('New bakery It opens on Saturday.')).toBeVisible();
  });

  test('does not cover the loyalty card with a notification', async () => {
    const { device } = await renderWithInbox({ path: '/card' });

    await updateDevice(device, { incomingNotification: NOTIFICATION });

    expect(screen.queryByText(/New bakery/)).toBeNull();
  });

  test('opens the subject of the notification that launched the app', async () => {
    await renderWithInbox({ device: { tappedNotification: NOTIFICATION } });

    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeVisible();
  });
});

describe('settings', () => {
  const path = '/notifications/settings';

  async function turnOffersOn() {
    fireEvent(await screen.findByLabelText('Offers'), 'valueChange', true);
    await advanceTime(0);
  }

  test('shows a changed toggle before the server answers', async () => {
    await renderWithInbox({ path });

    await turnOffersOn();

    expect(getSwitchState('Offers').isOn).toBe(true);
  });

  test('restores a toggle when saving fails', async () => {
    const routes = { 'PUT /me/notification-preferences': failWithNetworkError() };
    await renderWithInbox({ path, routes });

    await turnOffersOn();

    await screen.findByRole('button', { name: 'Retry' });
    expect(getSwitchState('Offers').isOn).toBe(false);
  });

  test('disables the toggles while the permission is denied', async () => {
    await renderWithInbox({ path, device: { pushPermission: 'denied' } });

    expect(getSwitchState('Offers').isEnabled).toBe(false);
  });

  test('enables the toggles on return from the system settings', async () => {
    const { device } = await renderWithInbox({ path, device: { pushPermission: 'denied' } });
    await pressButton('Open settings');

    await updateDevice(device, { isForeground: false, pushPermission: 'granted' });
    await updateDevice(device, { isForeground: true });

    expect(getSwitchState('Offers').isEnabled).toBe(true);
  });
});

describe('invitation', () => {
  const INVITATION_TITLE = 'Hear from Bilberry Riverside?';

  async function chooseFavouriteStore(device) {
    const app = await renderWithInbox({
      path: '/stores/store-1',
      device,
      routes: {
        'GET /stores/store-1': RIVERSIDE,
      },
    });
    await pressButton('Set as favourite store');
    await screen.findByText(INVITATION_TITLE);
    return app;
  }

  test('turns on offers and store news when accepted', async () => {
    const { server } = await chooseFavouriteStore();

    await pressButton('Turn on');

    const [{ data }] = server.getRequests('PUT /me/notification-preferences');
    expect(data).toEqual({ offers: true, storeNews: true });
  });

  test('turns nothing on if the system prompt is denied', async () => {
    const { server } = await chooseFavouriteStore({ promptAnswer: 'denied' });

    await pressButton('Turn on');

    expect(server.getRequests('PUT /me/notification-preferences')).toEqual([]);
  });

  test('is not shown again after it was declined', async () => {
    await chooseFavouriteStore();
    await pressButton('Not now');

    await pressButton('Remove as favourite store');
    await pressButton('Set as favourite store');
    await advanceTime(0);

    expect(screen.queryByText(INVITATION_TITLE)).toBeNull();
  });
});
