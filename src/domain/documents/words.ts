import type { StoredDocument } from '@contracts/documents';
import { LIMITS } from '@contracts/limits';
import { isPhoto, sizeInWords } from '../media/files';

export type DocumentFile = Pick<StoredDocument, 'fileKey' | 'mimeType' | 'sizeBytes'>;

/** PDF · 840 KB */
export const fileInWords = ({ mimeType, sizeBytes }: DocumentFile): string =>
  mimeType && sizeBytes
    ? `${isPhoto(mimeType) ? 'Photo' : 'PDF'} · ${sizeInWords(sizeBytes)}`
    : 'Not uploaded yet';

/** `Floor_plan.pdf` suggests "Floor plan". */
export const titleFrom = (fileName: string): string =>
  fileName
    .replace(/\.\w+$/, '')
    .replace(/_+/g, ' ')
    .trim()
    .slice(0, LIMITS.nameLength);
