import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { scratchDatabase } from '@dev/postgres';
import { startStandIns } from '@dev/standIns';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A database, a media folder and stand-ins of one server's own, and the settings that name them. */
export async function newSurroundings() {
  const [database, standIns, folder] = await Promise.all([
    scratchDatabase(),
    startStandIns(),
    mkdtemp(path.join(tmpdir(), 'crewlark-')),
  ]);
  const port = await freePort();
  return {
    standIns,
    folder,
    environment: {
      ...standIns.settings,
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      APP_SECRET: 'only for tests, and long enough for that',
      MEDIA_DIR: path.join(folder, 'media'),
      TRUST_PROXY: '1',
    },
    remove: () => Promise.all([database.drop(), standIns.close(), rm(folder, { recursive: true })]),
  };
}
