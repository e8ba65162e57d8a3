import { openAuthSessionAsync } from 'expo-web-browser';
import { browser } from './browser';

jest.mock('expo-constants', () => ({
  ExecutionEnvironment: { Bare: 'bare' },
  executionEnvironment: 'bare',
  expoConfig: { scheme: 'bilberry' },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

function openHostedPage(result) {
  openAuthSessionAsync.mockResolvedValue(result);
  return browser.openHostedPage('https://pay.example/setup', 'bilberry://wallet');
}

test('returns the query parameters of the redirect', async () => {
  const url = 'bilberry://wallet?providerToken=pm_1';

  expect(await openHostedPage({ type: 'success', url })).toEqual({ providerToken: 'pm_1' });
});

test.each(['cancel', 'dismiss'])('returns no parameters for the result %s', async (type) => {
  expect(await openHostedPage({ type })).toEqual({});
});
