import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { display } from './display';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.clearAllMocks());

test('restores the saved brightness on iOS, even after an immediate exit', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const restoreBrightness = display.raiseBrightness();

  restoreBrightness();
  await flushPromises();

  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1], [0.4]]);
});

test('returns control to the system on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const restoreBrightness = display.raiseBrightness();

  restoreBrightness();
  await flushPromises();

  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1]]);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('raises and restores the brightness once for overlapping requests', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const endFirstRequest = display.raiseBrightness();
  const endSecondRequest = display.raiseBrightness();

  endFirstRequest();
  endSecondRequest();
  await flushPromises();

  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1], [0.4]]);
});

test('releases only the keep-awake tag of the request that ended', async () => {
  const endFirstRequest = display.keepAwake();
  display.keepAwake();

  endFirstRequest();
  await flushPromises();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});
