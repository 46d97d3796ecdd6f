import { MAX_NAME_LENGTH } from '../common';

export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;
export const DOCUMENT_LINK_LIFETIME_MS = 5 * 60_000;
export const PDF_MIME_TYPE = 'application/pdf';

/** The accepted MIME types and their format names. SVG is excluded, because it can run script. */
const FORMAT_NAMES = new Map([
  [PDF_MIME_TYPE, 'PDF'],
  ['image/apng', 'PNG'],
  ['image/avif', 'AVIF'],
  ['image/bmp', 'BMP'],
  ['image/gif', 'GIF'],
  ['image/heic', 'HEIC'],
  ['image/heif', 'HEIC'],
  ['image/jpeg', 'JPEG'],
  ['image/png', 'PNG'],
  ['image/tiff', 'TIFF'],
  ['image/webp', 'WebP'],
]);

export function isDocumentMimeType(mimeType: string): boolean {
  return FORMAT_NAMES.has(mimeType);
}

export function getDocumentFormatName(mimeType: string): string {
  return FORMAT_NAMES.get(mimeType) ?? mimeType;
}

/** Derives a title that `documentInputSchema` accepts from any file name. */
export function toDocumentTitle(fileName: string): string {
  const title = fileName
    // Apple's file systems report accents as separate combining characters.
    .normalize('NFC')
    .slice(0, MAX_NAME_LENGTH)
    // `Cs` matches the unpaired surrogate that `slice` can leave.
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .trim();
  return title || 'Document';
}
