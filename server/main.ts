/** Reads the settings, builds the real adapters, and listens. */
import path from 'node:path';
import { createAdapters } from './adapters';
import { createApp } from './app';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const database = openDatabase(settings.DATABASE_URL);
  await migrate(database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL could not be prepared: ${error.message || error.code}`);
  });

  const app = await createApp({
    database,
    ...createAdapters(settings),
    publicUrl: settings.PUBLIC_URL,
    secret: settings.APP_SECRET,
    trustedProxies: settings.TRUST_PROXY,
    buildDir: path.join(__dirname, '..'),
    logLevel: 'info',
  });
  await app.listen({ port: settings.PORT, host: settings.HOST });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(database.close));
  }
}

main().catch((error: Error) => {
  console.error(`Crewlark cannot start.\n${error.message}`);
  process.exit(1);
});
