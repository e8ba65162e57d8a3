// Mounts index.js, so that the screens run on the real adapters and their libraries.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppRegistry, Linking } from 'react-native';
import { buildStoredState } from '../dev/storedState';
import { advanceTime, pressButton, TEST_USER } from './testing';
import { mockAppState } from './testing/mockAppState';
import { mockNativeModules } from './testing/nativeModules';
import { mockNativeNetworking } from './testing/nativeNetworking';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'bilberry', extra: { apiUrl: 'https://api.bilberry.example' } },
  },
}));
jest.mock('expo-location');
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('socket.io-client', () => ({
  io: (url, options) =>
    jest.requireActual('socket.io-client').io(url, { ...options, autoConnect: false }),
}));

const GRANTED = { status: 'granted', canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', canAskAgain: true };
const DENIED_ONCE = { status: 'denied', canAskAgain: true };
const DENIED_PERMANENTLY = { status: 'denied', canAskAgain: false };

const { ExponentImagePicker, ExpoNotificationPermissionsModule, ExpoSplashScreen } =
  mockNativeModules();
const requests = mockNativeNetworking({ isTimedOut: true });
const emitAppState = mockAppState();

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  return registerComponent.mock.lastCall[1]();
}

const Root = loadRootComponent();

/** Starts the app at the deep link `url`. */
async function launchApp({ url = null, user = TEST_USER, isFirstLaunch } = {}) {
  Linking.getInitialURL.mockResolvedValue(url);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(buildStoredState({ user, token: '', isFirstLaunch })));

  render(<Root />);
  await screen.findAllByRole('heading');
  await advanceTime(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 53, longitude: -6 } });
  ExponentImagePicker.getCameraPermissionsAsync.mockResolvedValue(UNDETERMINED);
  ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
});

test('opens the tutorial on the first launch', async () => {
  await launchApp({ user: null, isFirstLaunch: true });

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('hides the splash screen', async () => {
  await launchApp();

  expect(ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('sends its requests to the API_URL of the build', async () => {
  await launchApp();

  expect(requests.map(({ url }) => url)).toContain('https://api.bilberry.example/me');
});

test.each(['bilberry://invites/ABCD2345', 'https://api.bilberry.example/invites/ABCD2345'])(
  'opens the invite %s',
  async (url) => {
    await launchApp({ url, user: null });

    expect(screen.getByRole('heading', { name: 'Join a list' })).toBeOnTheScreen();
  },
);

test('prompts again for the location after a first denial', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED_ONCE);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  await launchApp({ url: 'bilberry://stores' });

  await pressButton('Use my location');

  expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
});

test('offers only the settings after a permanent denial of the location', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);

  await launchApp({ url: 'bilberry://stores' });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
});

test('uses the location on return from allowing it in the settings', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);
  await launchApp({ url: 'bilberry://stores' });

  await act(async () => emitAppState('background'));
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  await act(async () => emitAppState('active'));

  expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
});

test('links to the settings when the user denies the camera', async () => {
  ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);
  await launchApp({ url: 'bilberry://recipe-editor' });

  await pressButton('Camera');
  await pressButton('Continue');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('explains that notifications are off after a permanent denial', async () => {
  ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);

  await launchApp({ url: 'bilberry://notifications/settings' });

  expect(screen.getByRole('heading', { name: 'Notifications are off' })).toBeOnTheScreen();
});

test('hides an open modal when a link opens another screen', async () => {
  await launchApp({ url: 'bilberry://lists' });
  await pressButton('New list');

  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: 'bilberry://rate' }));

  expect(screen.queryByLabelText('List name', { includeHiddenElements: true })).toBeNull();
});
