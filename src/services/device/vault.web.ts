import { createStore, del, get, set } from 'idb-keyval';
import type { FileVault } from '../ports';

const database = createStore('crewlark-files', 'files');

export const vault: FileVault = {
  keep: async (key, uri) => set(key, await (await fetch(uri)).blob(), database),
  has: async (key) => (await get(key, database)) !== undefined,
  open: (key) => get<Blob>(key, database),
  remove: (key) => del(key, database),
};
