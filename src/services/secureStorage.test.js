import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('stores a value that a locked phone can read and a backup cannot move', async () => {
  await secureStorage.setItem('sessionToken', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
