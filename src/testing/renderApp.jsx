import { act, render, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/preview/fakes/device';
import { createFakeServices } from '../../dev/preview/fakes/services';
import { buildStoredState } from '../../dev/storedState';
import { App } from '../App';
import { createFakeServer } from './fakeServer';
import { advanceTime } from './interactions';
import { createMemoryStorage, PERSISTENCE_DELAY_MS } from './memoryStorage';

export const TEST_USER = {
  id: 'user-1',
  email: 'anna@example.com',
  displayName: 'Anna',
  tastePrefs: [],
  favouriteStoreId: null,
  tutorialDone: true,
  purchaseSuggestionsEnabled: true,
  createdAt: '2026-01-01T00:00:00.000Z',
};

const API_URL = 'https://api.bilberry.example';
const APP_CONFIG = { currency: 'EUR', features: { wallet: true, ordering: true } };

function createFakeSocket() {
  let connection = null;
  return {
    connect(handlers) {
      connection = handlers;
      return () => {
        connection = null;
      };
    },
    emitEvent: (name, data = {}) => act(async () => connection.onEvent(name, data)),
  };
}

/**
 * Mounts the whole app, with a real store and fake device and network, at the deep link `path`.
 * - `user`: the signed-in user, or null for a guest.
 * - `routes`: the responses of `createFakeServer`.
 * - `device`: overrides of the fake device's state.
 * - `storage`: further stored strings by key.
 */
export async function renderApp({
  path = '/',
  user = TEST_USER,
  isFirstLaunch,
  routes,
  device: deviceState,
  storage,
} = {}) {
  const device = createFakeDevice({ initialUrl: `${API_URL}${path}`, ...deviceState });
  const server = createFakeServer(device, {
    'GET /config': APP_CONFIG,
    'GET /me': user ?? TEST_USER,
    'PATCH /me': ({ data }) => ({ ...(user ?? TEST_USER), ...data }),
    ...routes,
  });
  const socket = createFakeSocket();
  const storedState = {
    ...buildStoredState({ user, token: 'test-token', isFirstLaunch }),
    ...storage,
  };
  const services = createFakeServices({
    device,
    apiUrl: API_URL,
    http: server.http,
    socket,
    storage: createMemoryStorage(storedState),
  });

  async function mountApp() {
    render(<App services={services} />);
    await screen.findAllByRole('heading');
    await advanceTime(0);
  }

  /** Unmounts the app, applies `deviceChanges` and mounts a new app on the same storage. */
  async function restartApp(deviceChanges = {}) {
    await advanceTime(PERSISTENCE_DELAY_MS);
    screen.unmount();
    device.update(deviceChanges);
    await mountApp();
  }

  await mountApp();
  return { device, server, services, restartApp, emitSocketEvent: socket.emitEvent };
}
