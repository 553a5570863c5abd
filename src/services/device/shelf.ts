/** Pickers leave files in a cache that the system may empty, so shelves are in the app's own folder. */
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { type FileStart, fileTypeOf, SIGNATURE_BYTES } from '@/domain/media/files';
import { Unreachable } from '../api/api';
import type { Shelf, ShelfName } from './files';

export function folderOf(shelf: ShelfName): Directory {
  const folder = new Directory(Paths.document, shelf);
  folder.create({ idempotent: true });
  return folder;
}

export const readBytes = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export async function readStart(uri: string): Promise<FileStart> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { head: handle.readBytes(SIGNATURE_BYTES), sizeBytes: file.size };
  } finally {
    handle.close();
  }
}

export function openShelf(shelf: ShelfName): Shelf {
  const fileOf = (name: string): File => new File(folderOf(shelf), name);
  async function uriOf(name: string): Promise<string | undefined> {
    const file = fileOf(name);
    return file.exists ? file.uri : undefined;
  }

  return {
    uriOf,
    keep: (name, uri) => new File(uri).copy(fileOf(name)),
    async download(name, url, headers) {
      const file = await File.downloadFileAsync(url, new File(Paths.cache, name), {
        headers,
        idempotent: true,
      });
      if (!fileTypeOf((await readStart(file.uri)).head)) throw new Unreachable();
      await file.move(fileOf(name), { overwrite: true });
    },
    has: async (name) => fileOf(name).exists,
    async open(name) {
      const uri = await uriOf(name);
      return uri ? { uri, name, type: 'application/octet-stream' } : undefined;
    },
    keptBefore: async (timeMs) =>
      folderOf(shelf)
        .list()
        .filter((entry) => entry instanceof File && (entry.lastModified ?? timeMs) < timeMs)
        .map(({ name }) => name),
    async remove(name) {
      const file = fileOf(name);
      if (file.exists) file.delete();
    },
    clear: async () => folderOf(shelf).delete(),
  };
}
