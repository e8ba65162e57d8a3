import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** React Native's Share sends only text on Android, so a file goes through expo-sharing. */
  async shareJsonFile({ fileName, json }) {
    const file = new File(Paths.cache, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
