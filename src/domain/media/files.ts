/** Which files Crewlark takes. A device checks this when a file is picked, and the server when it arrives. */
import { LIMITS } from '@contracts/limits';
import { type Refusal, refusal } from '@contracts/refusal';

const KIB = 1024;
const MIB = KIB * KIB;

/** What each kind of file begins with. Its name and its declared type are never believed. */
const SIGNATURES = {
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/png': /^\x89PNG\r\n\x1A\n/,
  'image/heic': /^[^]{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/,
  'application/pdf': /^%PDF/,
};
export const SIGNATURE_BYTES = 12;

export type FileType = keyof typeof SIGNATURES;
export const FILE_TYPES = Object.keys(SIGNATURES) as FileType[];

/** A document is a photo or a PDF. */
export type FileUse = 'photo' | 'document';

export interface FileStart {
  head: Uint8Array;
  sizeBytes: number;
}

export function fileTypeOf(head: Uint8Array): FileType | undefined {
  const start = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
  return FILE_TYPES.find((type) => SIGNATURES[type].test(start));
}

export const isPhoto = (mimeType: string | null): boolean => mimeType?.startsWith('image/') ?? false;

export const mostBytes = (use: FileUse): number => LIMITS[`${use}Bytes`];

export const tooLarge = (use: FileUse): Refusal =>
  refusal(
    'too_large',
    `This file is too large. The limit is ${LIMITS.photoBytes / MIB} MB for a photo` +
      (use === 'photo' ? '.' : ` and ${LIMITS.documentBytes / MIB} MB for a PDF.`),
  );

export function checkFile({ head, sizeBytes }: FileStart, use: FileUse): FileType {
  const type = fileTypeOf(head);
  if (!type || (use === 'photo' && !isPhoto(type))) {
    const wanted = use === 'photo' ? 'a photo' : 'a PDF, or a photo';
    throw refusal(
      'wrong_file_kind',
      `This kind of file cannot be added. Choose ${wanted}: JPEG, PNG or HEIC.`,
    );
  }
  const kind = isPhoto(type) ? 'photo' : 'document';
  if (sizeBytes > mostBytes(kind)) throw tooLarge(kind);
  return type;
}

export function checkPixels({ width, height }: { width: number; height: number }): void {
  if (width * height <= LIMITS.photoPixels) return;
  throw refusal('too_large', `This photo is too large. The limit is ${LIMITS.photoPixels / 1e6} megapixels.`);
}

/** 840 KB, or 2.4 MB. */
export const sizeInWords = (bytes: number): string =>
  bytes < 1_000 * KIB ? `${Math.ceil(bytes / KIB)} KB` : `${(bytes / MIB).toFixed(1)} MB`;

/** A name that every file system takes, and that no bidi mark turns around. The end is kept, since it holds the extension. */
export const safeFileName = (name: string): string =>
  [...name.replace(/[\x00-\x1F\x7F-\x9F\u202A-\u202E\u2066-\u2069"#%*/:<>?[\\\]^|]/g, '-')]
    .slice(-60)
    .join('')
    .replace(/^[.\s]+/, '');
