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

jest.setTimeout(60_000);

// A Monday.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00Z') }));
