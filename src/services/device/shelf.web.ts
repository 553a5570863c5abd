/** In a browser, shelves are in IndexedDB, and a file's address is a blob's. */
import axios from 'axios';
import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import { MINUTE_MS } from '@/domain/calendar/days';
import { type FileStart, fileTypeOf, SIGNATURE_BYTES } from '@/domain/media/files';
import { Unreachable } from '../api/api';
import type { Shelf, ShelfName } from './files';

const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export const readBytes = async (uri: string): Promise<Uint8Array<ArrayBuffer>> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export async function readStart(uri: string): Promise<FileStart> {
  const blob = await (await fetch(uri)).blob();
  return { head: new Uint8Array(await blob.slice(0, SIGNATURE_BYTES).arrayBuffer()), sizeBytes: blob.size };
}

export function openShelf(shelf: ShelfName): Shelf {
  const database = createStore(`crewlark-${shelf}`, 'files');
  const uris = new Map<string, string>();

  const open = (name: string): Promise<File | undefined> => get(name, database);
  // From bytes, since a picked file's own blob breaks when the original is moved or deleted.
  const put = (name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> =>
    set(name, new File([bytes], name, { type: fileTypeOf(bytes) }), database);
  function forget(name: string): void {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }

  return {
    open,
    async uriOf(name) {
      const file = await open(name);
      if (file && !uris.has(name)) uris.set(name, URL.createObjectURL(file));
      return file && uris.get(name);
    },
    keep: async (name, uri) => put(name, await readBytes(uri)),
    async download(name, url, headers) {
      const options = { headers, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS } as const;
      const bytes = new Uint8Array((await axios.get<ArrayBuffer>(url, options)).data);
      if (!fileTypeOf(bytes)) throw new Unreachable();
      await put(name, bytes);
    },
    has: async (name) => (await open(name)) !== undefined,
    keptBefore: async (timeMs) =>
      (await entries<string, File>(database))
        .filter(([, file]) => file.lastModified < timeMs)
        .map(([name]) => name),
    async remove(name) {
      await del(name, database);
      forget(name);
    },
    async clear() {
      await clear(database);
      [...uris.keys()].forEach(forget);
    },
  };
}
