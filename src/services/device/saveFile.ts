import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/domain/media/files';
import type { FileToSave } from './files';
import { folderOf } from './shelf';

/** Opens the share sheet, from which a file can be viewed, saved or sent. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const file = new File(folderOf('fetched'), safeFileName(name));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
