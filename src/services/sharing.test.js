import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(json) {
  await sharing.shareJsonFile({ fileName: 'data.json', json });
  return new File(shareAsync.mock.lastCall[0]);
}

test('replaces an earlier file of the same name', async () => {
  await shareFile('{"version":1}');

  const file = await shareFile('{"version":2}');

  expect(await file.text()).toBe('{"version":2}');
});

test('deleteSharedFiles removes a shared file', async () => {
  const file = await shareFile('{}');

  sharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test('shareText resolves when the user closes the sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(sharing.shareText('Join my list')).resolves.toEqual({ action: 'dismissedAction' });
});
