import * as Linking from 'expo-linking';

export function createLinks(apiUrl) {
  return {
    /** The URL prefixes that open the app. In Expo Go, only a non-empty path adds its "/--/". */
    prefixes: [Linking.createURL('/'), apiUrl],
    getInitialUrl: Linking.getInitialURL,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: Linking.openURL,
    openSettings: () => Linking.openSettings(),
  };
}
