import { shareAsync } from 'expo-sharing';

import { createLocalFile } from '../testing/fakeAdapters';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the file with its MIME type', async () => {
  const file = createLocalFile();

  await shareSheet.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: file.mimeType,
    dialogTitle: file.name,
  });
});
