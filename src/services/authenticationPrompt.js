import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const authenticationPrompt = {
  /** Asks for biometrics or the passcode. Returns 'confirmed', 'unconfirmed' or 'noScreenLock'. */
  async confirmIdentity(promptMessage) {
    // isEnrolledAsync would report false on a phone that has only a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'confirmed' : 'unconfirmed';
  },
};
