import 'react-native-gesture-handler/jestSetup';
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0, for which libraries choose deprecated APIs.
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});

// React's development build captures a stack trace for every element, at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// With a cold cache, a test also waits for the modules that React Native loads lazily.
jest.setTimeout(120_000);

// A Monday.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00Z') }));
