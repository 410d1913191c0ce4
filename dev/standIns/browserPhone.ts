import type { Phone } from '@/services/phone';

/** Set this in localStorage to try the app lock. A confirm box then stands in for the fingerprint. */
export const PASSCODE_FLAG = 'offdesk.dev.hasPasscode';

function download(fileName: string, content: BlobPart, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

/** Stands in, in a browser, for what only a phone has. */
export const browserPhone: Phone = {
  canLock: async () => localStorage.getItem(PASSCODE_FLAG) !== null,
  unlock: async (prompt) => window.confirm(prompt),
  hideFromSwitcher: async () => {},
  // Like a tablet. Chromium answers a `tel:` link with a prompt that takes every tap from the page.
  dial: () => Promise.reject(new Error('A browser has no telephone.')),
  shareCsv: async (fileName, csv) => download(fileName, csv, 'text/csv'),
  shareXlsx: async (fileName, workbook) => download(fileName, workbook, 'application/octet-stream'),
  // The page that a phone would print: a browser cannot make the PDF without its print dialog.
  sharePdf: async (fileName, html) => download(`${fileName}.html`, html, 'text/html'),
  forgetShared: () => {},
};
