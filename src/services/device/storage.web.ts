/** In a browser AsyncStorage is the 5 MB localStorage, so the cached records go to IndexedDB. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from '@/persistence/keyValue';

const database = createStore('crewlark-records', 'values');

export const cache: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  removeItem: (key) => del(key, database),
  getAllKeys: () => keys<string>(database),
};

export const secrets: SecretStore = AsyncStorage;
