import * as Linking from 'expo-linking';

export function createLinks(apiUrl) {
  return {
    /** The URL prefixes that open the app: its scheme, and the server's https links. */
    prefixes: [Linking.createURL(''), apiUrl],
    getInitialUrl: Linking.getInitialURL,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: Linking.openURL,
    openSettings: () => Linking.openSettings(),
  };
}
