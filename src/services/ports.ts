/** All that the app's data path needs from the device it runs on. */
import type { KeyValueStore, SecretStore, Tabs } from '@/persistence/keyValue';
import type { Instant } from '@contracts/stored';
import type { Api, FilePart } from './api/api';

/** Lasting copies of picked files, by media key, until they have been uploaded. */
export interface FileVault {
  keep(key: string, uri: string): Promise<void>;
  has(key: string): Promise<boolean>;
  open(key: string): Promise<FilePart | undefined>;
  remove(key: string): Promise<void>;
}

export interface Ports {
  api: Api;
  /** The session and the outbox. */
  storage: KeyValueStore;
  /** Records, which can always be fetched again. */
  cache: KeyValueStore;
  secrets: SecretStore;
  vault: FileVault;
  tabs: Tabs;
  /** For the person's list of devices. The server names a browser itself. */
  deviceName?: string;
  clock(): Instant;
  newId(): string;
}
