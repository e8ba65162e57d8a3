import * as Haptics from 'expo-haptics';

// A phone without a vibrator rejects the call, and feedback is optional.
const ignoreError = () => {};

export const haptics = {
  signalSelection: () => Haptics.selectionAsync().catch(ignoreError),
  signalSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
