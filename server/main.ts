/** Reads the settings, builds the real adapters, and listens. */
import path from 'node:path';
import { createApp } from './app';
import { migrate } from './db/migrate';
import { optionsFrom } from './options';
import { readSettings } from './settings';

/** Longer than any request waits for an outside service. */
const STOP_SECONDS = 40;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const options = optionsFrom(settings, path.join(__dirname, '..'));
  const { database } = options;
  await migrate(database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL could not be prepared: ${error.message || error.code}`);
  });

  const app = await createApp(options);
  // Node would print all of an error's properties, and those can hold a customer's row.
  process.on('uncaughtException', (error) => {
    app.log.fatal(error);
    process.exit(1);
  });
  await app.listen({ port: settings.PORT, host: settings.HOST });

  function stop(): void {
    setTimeout(() => {
      app.log.warn(`Stopping with work unfinished after ${STOP_SECONDS} seconds.`);
      process.exit(1);
    }, STOP_SECONDS * 1_000).unref();
    void app.close().then(database.close);
  }
  // A terminal and npm each pass Ctrl-C on, so it can come twice.
  void new Promise((told) => process.on('SIGINT', told).on('SIGTERM', told)).then(stop);
}

main().catch((error: Error) => {
  console.error(`Crewlark cannot start.\n${error.message}`);
  process.exit(1);
});
