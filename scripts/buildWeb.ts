import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { palette } from '@/domain/brand';

const COLOURS = Object.entries(palette).map(([name, colour]) => `--${name}:${colour}`);

/** Builds the scripts and styles of the booking form and the invoice page. */
export async function buildWeb(outdir: string): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: ['web/**/*.client.ts'],
    entryNames: '[name]',
    // The pages ask for their fonts by name.
    assetNames: '[name]',
    outdir,
    banner: { css: `html{${COLOURS.join(';')}}` },
    bundle: true,
    minify: true,
    // Customers' phones are often years old.
    target: ['es2020', 'safari15'],
    loader: { '.woff2': 'file', '.woff': 'file' },
    logLevel: 'error',
  });
}
