import { BackHandler } from 'react-native';
import { backButton } from './backButton';

test('consumes a press, so that the screen stays open', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  backButton.subscribe(listener);

  const isConsumed = addEventListener.mock.lastCall[1]();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});
