import { BackHandler } from 'react-native';

export const backButton = {
  /** Sends presses of Android's back button to `listener` only, until it unsubscribes. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
