import { selectionAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

test('resolves when the phone rejects the feedback', async () => {
  selectionAsync.mockRejectedValue(new Error('No vibrator'));

  await expect(haptics.signalSelection()).resolves.toBeUndefined();
});
