import Constants from 'expo-constants';
import { createLinks } from './links';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
}));

const API_URL = 'https://api.bilberry.example';

test('accepts its own scheme and the links of the server in a native build', () => {
  Object.assign(Constants, {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'bilberry' },
    expoGoConfig: null,
  });

  expect(createLinks(API_URL).prefixes).toEqual(['bilberry:///', 'https://api.bilberry.example']);
});

test('includes the path separator of Expo Go in its prefix', () => {
  Object.assign(Constants, {
    executionEnvironment: 'storeClient',
    expoConfig: { scheme: 'bilberry', hostUri: 'computer.example:8081' },
    expoGoConfig: { developer: { tool: 'expo-cli' } },
  });

  expect(createLinks(API_URL).prefixes).toContain('exp://computer.example:8081/--/');
});
