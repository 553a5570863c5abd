/** Reads the settings, builds the real adapters, and listens. */
import path from 'node:path';
import { createApp } from './app';
import { migrate } from './db/migrate';
import { optionsFrom } from './options';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const options = optionsFrom(settings, path.join(__dirname, '..'));
  const { database } = options;
  await migrate(database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL could not be prepared: ${error.message || error.code}`);
  });

  const app = await createApp(options);
  await app.listen({ port: settings.PORT, host: settings.HOST });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(database.close));
  }
}

main().catch((error: Error) => {
  console.error(`Crewlark cannot start.\n${error.message}`);
  process.exit(1);
});
