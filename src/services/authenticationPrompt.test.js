import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { authenticationPrompt } from './authenticationPrompt';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('confirms on a phone that has only a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticationPrompt.confirmIdentity('Pay')).toBe('confirmed');
});

test('does not confirm after a cancellation', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await authenticationPrompt.confirmIdentity('Pay')).toBe('unconfirmed');
});

test('reports a phone without a screen lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticationPrompt.confirmIdentity('Pay')).toBe('noScreenLock');
});
