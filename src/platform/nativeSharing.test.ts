import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from './nativeSharing';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/uuid.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), move: jest.fn() })),
}));

const source = {
  title: 'Tourer',
  html: '<p></p>',
  pageFormat: { width: 595, height: 842, margin: 26 },
};

it.each([
  ['the page size', { width: 595, height: 842 }],
  ['the margins for iOS', { margins: { top: 26, right: 26, bottom: 26, left: 26 } }],
  ['a fixed text zoom for Android', { textZoom: 100 }],
])('prints with %s', async (_description, expectedOptions) => {
  await nativeSharing.sharePdf(source);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});

it('removes path separators from the file name', async () => {
  await nativeSharing.sharePdf({ ...source, title: 'My/../van 2' });

  expect(shareAsync).toHaveBeenLastCalledWith('cache/My-van-2.pdf', expect.anything());
});
