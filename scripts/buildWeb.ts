import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

/** Builds the scripts and styles of the booking form and the invoice page. */
export async function buildWeb(outdir: string): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: ['web/**/*.client.ts'],
    entryNames: '[name]',
    outdir,
    bundle: true,
    minify: true,
    logLevel: 'error',
  });
}
