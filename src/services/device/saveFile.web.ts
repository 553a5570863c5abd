import { MINUTE_MS } from '@/domain/calendar/days';
import { safeFileName } from '@/domain/media/files';
import type { FileToSave } from './files';

/** Downloads a file. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  // Safari asks first, and reads the address only after the answer.
  setTimeout(() => URL.revokeObjectURL(link.href), 5 * MINUTE_MS);
}
