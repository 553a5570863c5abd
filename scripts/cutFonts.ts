/** Cuts the web app's fonts down to what nearly every screen needs: Western letters, and the icons in use. */
import { hash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

const LETTERS = `${String.fromCharCode(...Array(256).keys())}–—‘’“”•…€−→`;
/** Of a font's features, those that a browser applies to such letters unasked. */
const CUT = { targetFormat: 'woff2', keepFeatures: ['kern', 'liga', 'calt'] } as const;

async function iconsInUse(): Promise<string> {
  const files = (await readdir('src', { recursive: true })).filter((file) => /\.tsx?$/.test(file));
  const source = (await Promise.all(files.map((file) => readFile(path.join('src', file))))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const used = Object.entries(glyphs).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace('-outline', '')),
  );
  return String.fromCodePoint(...used.map(([, code]) => code));
}

/** Writes the cuts into the exported app, and gives the tags that link them. */
export async function cutFonts(folder: string): Promise<string[]> {
  async function publish(name: string, ending: string, content: Buffer | string): Promise<string> {
    const file = `${name}.${hash('md5', content)}.${ending}`;
    await writeFile(path.join(folder, 'assets', file), content);
    return `/app/assets/${file}`;
  }

  const [tags, rules]: string[][] = [[], []];
  for (const file of (await readdir(folder, { recursive: true })).sort()) {
    const family = /(DMSans_\w+|SpaceMono_\w+|Ionicons)\.\w+\.ttf$/.exec(file)?.[1];
    if (!family) continue;
    const text = family === 'Ionicons' ? await iconsInUse() : LETTERS;
    const cut = await subsetFont(await readFile(path.join(folder, file)), text, CUT);
    const address = await publish(family, 'woff2', cut);
    // Signing in shows no figures.
    if (!family.startsWith('SpaceMono'))
      tags.push(`<link rel="preload" as="font" href="${address}" crossorigin>`);
    rules.push(`@font-face { font-family: ${family}; src: url(${address}) }`);
  }
  return [...tags, `<link rel="stylesheet" href="${await publish('fonts', 'css', rules.join('\n'))}">`];
}
