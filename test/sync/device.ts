/** A device without screens: the app's real client, on storage that a test can fill, damage or cut off. */
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { Mutex } from 'async-mutex';
import { savedSession } from '@/persistence/savedSession';
import { Unreachable } from '@/services/api/api';
import { createClient } from '@/services/client';

// A workspace's parts and requests all listen for its closing, which Node would take for a leak.
setMaxListeners(50);

const never = () => new Promise(() => {});

/** `api`, with every request handed to `through(request, send)`. */
export const intercepted = (api, through) => ({
  call: (endpoint, args, options) =>
    through({ route: endpoint.route, args, ...options }, () => api.call(endpoint, args, options)),
  upload: (key, file, options) =>
    through({ route: 'POST /media', ...options }, () => api.upload(key, file, options)),
});

export function newDevice(api) {
  const running = new Set();
  const turns = new Map();
  const device = {
    /** As on a phone, the outbox and the cache share one store. */
    stored: new Map(),
    files: new Map(),
    room: Infinity,
    clockErrorMs: 0,
    /** The app is killed in place of the write that takes this below zero. */
    writesLeft: Infinity,
    connected: true,
    launch,
    kill: () => running.forEach((app) => app.kill()),
    setConnected(connected) {
      device.connected = connected;
      for (const app of running) app.connection.setState({ online: connected });
    },
    /** What picking a file leaves behind. */
    pick(bytes, key = randomUUID()) {
      device.files.set(key, new Blob([bytes]));
      return key;
    },
  };

  function put(key, value) {
    const others = [...device.stored].filter(([name]) => name !== key);
    if (others.reduce((sum, [, text]) => sum + text.length, value.length) > device.room)
      throw new Error('Full.');
    device.stored.set(key, value);
  }

  /** Starts the app, signed in as `person` if one is given. While another runs, this is a second tab. */
  async function launch(person = undefined) {
    const listeners = new Set();
    let alive = true;
    let onKilled;
    const killed = new Promise((resolve) => (onKilled = resolve));

    // Code that has been killed never gets another answer.
    const reading =
      (work) =>
      async (...args) =>
        alive ? work(...args) : never();
    const writing = (work) =>
      reading((key, value) => {
        if (--device.writesLeft < 0) {
          device.writesLeft = Infinity;
          device.kill();
          return never();
        }
        work(key, value);
        for (const other of running) if (other !== app) other.listeners.forEach((listener) => listener());
      });
    const storage = {
      getAllKeys: reading(() => [...device.stored.keys()]),
      getItem: reading((key) => device.stored.get(key) ?? null),
      setItem: writing(put),
      removeItem: writing((key) => device.stored.delete(key)),
    };

    const client = createClient({
      api: intercepted(
        api,
        reading((_request, send) =>
          device.connected ? send().finally(reading(() => {})) : Promise.reject(new Unreachable()),
        ),
      ),
      storage,
      cache: storage,
      secrets: storage,
      vault: {
        has: reading((key) => device.files.has(key)),
        open: reading((key) => device.files.get(key)),
        remove: writing((key) => device.files.delete(key)),
      },
      tabs: {
        async inTurn(name, work) {
          if (!turns.has(name)) turns.set(name, new Mutex());
          const release = await turns.get(name).acquire();
          void killed.then(release);
          return work().finally(release);
        },
        onWrite(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      clock: () => new Date(Date.now() + device.clockErrorMs).toISOString(),
      newId: randomUUID,
    });

    const app = {
      ...client,
      listeners,
      killed,
      isAlive: () => alive,
      status: () => client.session.getState().status,
      get workspace() {
        return client.session.getState().workspace;
      },
      queue: () => app.workspace.outbox.getState().changes,
      shown: (kind) => [...app.workspace.shown.getState().tables[kind].values()],
      kill() {
        alive = false;
        running.delete(app);
        void app.workspace?.close();
        onKilled();
      },
    };
    running.add(app);
    client.connection.setState({ online: device.connected });
    if (person) await savedSession(storage, storage).write(person);
    await Promise.race([client.start(), killed]);
    return app;
  }
  return device;
}
