import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { folderOf } from './shelf';

/** Streams a file of any size to the disk, and opens the share sheet. */
export async function saveDownload(url: string, name: string): Promise<void> {
  const file = new File(folderOf('fetched'), name);
  try {
    await File.downloadFileAsync(url, file, { idempotent: true });
  } catch {
    // Android leaves what it had got so far.
    if (file.exists) file.delete();
    throw new Error('The download stopped. Check your connection and free space, and try again.');
  }
  await shareAsync(file.uri, { dialogTitle: name });
}
