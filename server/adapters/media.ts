import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { refusal } from '@contracts/refusal';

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
      try {
        await writeFile(partial, bytes, { flush: true, mode: 0o600 });
        await rename(partial, file);
      } catch (error) {
        // On a full disk, each of a device's tries would leave another.
        await rm(partial, { force: true });
        throw error;
      }
    },
    open: async (name) => (await open(path.join(folder, name))).createReadStream(),
    remove: (name) => rm(path.join(folder, name), { recursive: true, force: true }),
  };
}

/** Whatever goes wrong in a store is answered with 503, so that devices try again. */
export function reportingOutages(store: MediaStore): MediaStore {
  function outage(cause: unknown): never {
    throw Object.assign(refusal('unavailable', 'Files cannot be reached just now. Try again in a moment.'), {
      cause,
    });
  }
  return {
    put: (name, bytes) => store.put(name, bytes).catch(outage),
    open: (name) => store.open(name).catch(outage),
    remove: (name) => store.remove(name).catch(outage),
  };
}
