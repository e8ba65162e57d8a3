const mockResult = (result) => jest.fn(async () => result);

/**
 * Replaces the native modules that jest-expo lacks or leaves without results, and returns them.
 * Call it before their libraries load.
 */
export function mockNativeModules() {
  const nativeModules = {
    ExponentImagePicker: {
      getCameraPermissionsAsync: jest.fn(),
      requestCameraPermissionsAsync: jest.fn(),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: mockResult(null) },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: jest.fn() },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => null,
      removeListeners: jest.fn(),
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => (key === 'sessionToken' ? 'test-token' : null),
    },
    ExpoSplashScreen: { preventAutoHideAsync: mockResult(true), hide: jest.fn() },
  };
  Object.assign(globalThis.expo.modules, nativeModules);
  return nativeModules;
}
