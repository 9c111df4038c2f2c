import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './services';

const A4_SIZE_PT = { width: 595, height: 842 };
const UNSAFE_FILE_NAME_CHARACTERS = /[^\w-]+/g;

function buildPdfFileName(title: string): string {
  return `${title.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}.pdf`;
}

export const nativeSharing: Sharing = {
  async shareText({ title, message }) {
    await Share.share({ title, message }, { subject: title });
  },

  async sharePdf({ title, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT });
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
