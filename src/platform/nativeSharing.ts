import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './services';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w-]+/g;

function buildPdfFileName(title: string): string {
  return `${title.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}.pdf`;
}

export const nativeSharing: Sharing = {
  async shareText({ title, message }) {
    await Share.share({ title, message }, { subject: title });
  },

  async sharePdf({ title, html, pageFormat: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS takes its margins from this option, and Android from the document's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise applies the system font scale, which overflows the diagram's boxes.
      textZoom: 100,
    });
    // expo-print names its output with a UUID, which the share sheet would show.
    const namedFile = new File(Paths.cache, buildPdfFileName(title));
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },
};
