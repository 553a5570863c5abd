import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore, SecretStore, Tabs } from '@/persistence/keyValue';

export const cache: KeyValueStore = AsyncStorage;

export const secrets: SecretStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** A phone runs one copy of the app. */
export const tabs: Tabs = { inTurn: (_name, work) => work(), onWrite: () => () => {} };
