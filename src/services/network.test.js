import { addEventListener, refresh } from '@react-native-community/netinfo';
import { mockAppState } from '../testing/mockAppState';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('reports %j as isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);

  addEventListener.mock.lastCall[0](state);

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

test('reads the connection again on return to the foreground', () => {
  const emitAppState = mockAppState();
  network.subscribe(jest.fn());

  emitAppState('background');
  emitAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
