import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS, type Printer } from '../printer';
import { moveToTemporaryDirectory } from './filePaths';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const printer: Printer = {
  // WebKit prints a <thead> once only.
  repeatsTableHeaders: Platform.OS !== 'ios',

  async printToPdf(html, name) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      // iOS takes the margins from this option, Android from the document's @page rule.
      margins: {
        top: PAGE_MARGIN_POINTS,
        right: PAGE_MARGIN_POINTS,
        bottom: PAGE_MARGIN_POINTS,
        left: PAGE_MARGIN_POINTS,
      },
      // Without this, Android scales the document's text by the system font size.
      textZoom: 100,
    });
    return moveToTemporaryDirectory({ uri, name, mimeType: 'application/pdf' });
  },
};
