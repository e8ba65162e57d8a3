import { mockAppState } from '../testing/mockAppState';
import { appState } from './appState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as isForeground %s', (state, expectedIsForeground) => {
  const emitAppState = mockAppState();
  const listener = jest.fn();
  appState.subscribe(listener);

  emitAppState(state);

  expect(listener.mock.calls).toEqual([[expectedIsForeground]]);
});
