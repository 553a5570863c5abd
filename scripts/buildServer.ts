/** Builds the server and the public pages into dist/. Packages, but for one, stay in node_modules. */
import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { dependencies } from '../package.json';
import { buildWeb } from './buildWeb';

async function buildServer(): Promise<void> {
  await rm('dist/server', { recursive: true, force: true });
  await build({
    // A `.thread.js` file runs in a worker thread, and lands beside main.js.
    entryPoints: ['server/main.ts', 'server/restored.ts', 'server/**/*.thread.js'],
    entryNames: '[name]',
    outdir: 'dist/server',
    bundle: true,
    // Through its CommonJS build, Drizzle calls a getter for every piece of every query.
    external: Object.keys(dependencies).filter((name) => name !== 'drizzle-orm'),
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    logLevel: 'error',
  });
  await cp('server/db/migrations', 'dist/server/migrations', { recursive: true });
}

void Promise.all([buildServer(), buildWeb('dist/web')]);
