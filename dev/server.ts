/** The server as dev/main.ts runs it, restarted at each change. Its adapters lead to the stand-ins. */
import path from 'node:path';
import { createAdapters } from '@server/adapters';
import { createApp } from '@server/app';
import { openDatabase } from '@server/db/database';
import { migrate } from '@server/db/migrate';
import { readSettings } from '@server/settings';
import { buildWeb } from '../scripts/buildWeb';

async function serve(publicUrl: string, appUrl: string): Promise<void> {
  const settings = readSettings(process.env);
  const database = openDatabase(settings.DATABASE_URL);
  const buildDir = path.resolve('.data/build');
  await Promise.all([migrate(database), buildWeb(path.join(buildDir, 'web'))]);

  const app = await createApp({
    database,
    ...createAdapters(settings),
    publicUrl,
    secret: settings.APP_SECRET,
    trustedProxies: settings.TRUST_PROXY,
    buildDir,
    logLevel: 'warn',
  });
  // Links into the app lead to Expo, which serves it with reload.
  app.addHook('onRequest', async ({ url }, reply) => {
    if (/^\/app\b/.test(url)) return reply.redirect(appUrl + url.slice('/app'.length));
  });
  await app.listen({ port: settings.PORT, host: settings.HOST });
}

serve(process.argv[2], process.argv[3]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
