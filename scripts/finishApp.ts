/** Finishes Expo's web export: makes it installable, lets it open with no network, and compresses it. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { cutFonts } from './cutFonts';

const HEAD = `<link rel="manifest" href="/app/manifest.webmanifest">
<link rel="apple-touch-icon" href="/app/icon-192.png">
<script src="/app/register.js" defer></script>`;

/** The toast library brings every icon font, and only Ionicons is ever shown. */
const UNUSED_FONTS = '**/Fonts/!(Ionicons.*)';

async function linkFromPage(folder: string): Promise<void> {
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', [HEAD, ...(await cutFonts(folder)), '</head>'].join('\n')));
}

async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**'],
    globIgnores: [UNUSED_FONTS, 'metadata.json', '**/*.{br,gz}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    modifyURLPrefix: { '': '/app/' },
    navigateFallback: '/app/index.html',
    // A new release takes over as soon as it is whole. Open pages then offer to reload.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  // Brotli's highest level takes ten times as long, which only the first script is worth.
  const params = { [constants.BROTLI_PARAM_QUALITY]: path.basename(file).startsWith('entry-') ? 11 : 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function finishApp(folder: string): Promise<void> {
  await linkFromPage(folder);
  await writeServiceWorker(folder);
  const files = (await readdir(folder, { recursive: true })).filter((file) => /\.(js|css|ttf)$/.test(file));
  await Promise.all(files.map((file) => compress(path.join(folder, file))));
}

void finishApp(process.argv[2]);
