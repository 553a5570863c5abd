/** The parts of AsyncStorage that Crewlark uses. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore extends SecretStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** The copies of the app that share one storage: a browser's tabs. */
export interface Tabs {
  /** Runs `work` while no other tab runs work under that name. */
  inTurn<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Calls back when another tab has written the session or the outbox. Returns how to stop. */
  onWrite(listener: () => void): () => void;
}

/** Every stored value carries it, so that a later release knows what it is reading. */
const FORMAT = 1;

/** The values under one prefix, as JSON. */
export interface Shelf<T> {
  names(): Promise<string[]>;
  /** Rejects if the value is damaged. */
  read(name: string): Promise<T | undefined>;
  write(name: string, value: T): Promise<void>;
  remove(name: string): Promise<void>;
}

export function shelf<T>(store: KeyValueStore, ...path: string[]): Shelf<T> {
  const prefix = `crewlark.${path.join('.')}.`;
  return {
    names: async () =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    async read(name) {
      const text = await store.getItem(prefix + name);
      if (text === null) return undefined;
      const { format, value } = JSON.parse(text);
      if (format !== FORMAT || !value) throw new Error(`${prefix}${name} cannot be read.`);
      return value;
    },
    write: (name, value) => store.setItem(prefix + name, JSON.stringify({ format: FORMAT, value })),
    remove: (name) => store.removeItem(prefix + name),
  };
}
