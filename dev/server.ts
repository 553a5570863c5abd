/** The server as dev/main.ts runs it, restarted at each change. */
import path from 'node:path';
import { createApp } from '@server/app';
import { migrate } from '@server/db/migrate';
import { buildWeb } from '../scripts/buildWeb';
import { devOptions } from './options';

async function serve(appUrl: string): Promise<void> {
  const options = devOptions(process.env);
  await Promise.all([migrate(options.database), buildWeb(path.join(options.buildDir, 'web'))]);
  const app = await createApp(options);
  // Links into the app lead to Expo, which serves it with reload.
  app.addHook('onRequest', async ({ url }, reply) => {
    if (/^\/app\b/.test(url)) return reply.redirect(appUrl + url.slice('/app'.length));
  });
  await app.listen({ port: Number(process.env.PORT), host: process.env.HOST });
}

serve(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
