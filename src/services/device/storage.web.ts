/** In a browser AsyncStorage is the 5 MB localStorage, so the cached records go to IndexedDB. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore, SecretStore, Tabs } from '@/persistence/keyValue';

const database = createStore('crewlark-records', 'values');

export const cache: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  removeItem: (key) => del(key, database),
  getAllKeys: () => keys<string>(database),
};

export const secrets: SecretStore = AsyncStorage;

/** A write to localStorage reaches other tabs a moment later, so a turn lasts that much longer than its work. */
const SETTLE_MS = 100;
/** A tab that the system froze during its turn must not hold up the others for good. */
const PATIENCE_MS = 30_000;

export const tabs: Tabs = {
  async inTurn(name, work) {
    // A page that is not served securely has no locks. The server ignores what is then sent twice.
    if (!navigator.locks) return work();
    const endTurn = await new Promise<() => void>((begin) => {
      navigator.locks
        .request(name, { signal: AbortSignal.timeout(PATIENCE_MS) }, () => new Promise<void>(begin))
        .catch(() => begin(() => {}));
    });
    return work().finally(() => setTimeout(endTurn, SETTLE_MS));
  },
  onWrite(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
