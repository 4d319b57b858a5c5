import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../shareSheet';

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
