import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

export const sharing = {
  shareText: (message) => Share.share({ message }),

  /**
   * React Native's Share sends only text on Android, so a file goes through expo-sharing. The
   * receiving app may read the file after the sheet closes, so it stays until `deleteSharedFiles`.
   */
  async shareJsonFile({ fileName, json }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
