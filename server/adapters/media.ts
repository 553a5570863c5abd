import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** Where uploads live. A name is `<business id>/<file>`, made by the server and never by a caller. */
export interface MediaStore {
  put(name: string, bytes: Buffer): Promise<void>;
  open(name: string): Promise<Readable>;
  /** Removes one file, or with a business's id all of its files. */
  remove(name: string): Promise<void>;
}

export function folderStore(folder: string): MediaStore {
  return {
    async put(name, bytes) {
      const file = path.join(folder, name);
      const partial = `${file}.${randomUUID()}.partial`;
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(partial, bytes, { flush: true, mode: 0o600 });
      await rename(partial, file);
    },
    open: async (name) => (await open(path.join(folder, name))).createReadStream(),
    remove: (name) => rm(path.join(folder, name), { recursive: true, force: true }),
  };
}
