/** What the phone's and the browser's ways of handling files have in common. */
import type { FileVault } from '../ports';

export interface FileToSave {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** `unsent` holds picked files until they are uploaded; `fetched` holds copies of what the server has. */
export type ShelfName = 'unsent' | 'fetched';

/** Files in lasting storage, by name. */
export interface Shelf extends FileVault {
  /** Keeps the file only once it has arrived whole, and is one of the kinds that Crewlark stores. */
  download(name: string, url: string, headers: Record<string, string>): Promise<void>;
  /** An address on this device, for an image or for `readBytes`. */
  uriOf(name: string): Promise<string | undefined>;
  /** The names of the files that were put here before then. */
  keptBefore(timeMs: number): Promise<string[]>;
  clear(): Promise<void>;
}
