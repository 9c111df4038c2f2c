import type { Sharing } from '@/platform/services';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would share. The browser's print dialog turns the HTML into the PDF. */
export const browserSharing: Sharing = {
  shareText: async ({ title, message }) => downloadFile(`${title}.txt`, message),
  sharePdf: async ({ title, html }) => downloadFile(`${title}.html`, html),
};
