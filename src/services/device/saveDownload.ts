import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Streams a file of any size to the disk, and opens the share sheet. The system clears the cache when it needs room. */
export async function saveDownload(url: string, name: string): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true }).catch(
    () =>
      Promise.reject(new Error('The download stopped. Check your connection and free space, and try again.')),
  );
  await shareAsync(file.uri, { dialogTitle: name });
}
