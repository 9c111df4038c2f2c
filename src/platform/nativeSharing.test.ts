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

it('prints at A4 size', async () => {
  await nativeSharing.sharePdf({ title: 'Tourer', html: '<p></p>' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

it('removes path separators from the file name', async () => {
  await nativeSharing.sharePdf({ title: 'My/../van 2', html: '' });

  expect(shareAsync).toHaveBeenLastCalledWith('cache/My-van-2.pdf', expect.anything());
});
