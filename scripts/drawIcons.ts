/** Draws the icons in assets/ from the mark. Run it with `npx tsx scripts/drawIcons.ts` after changing that. */
import sharp from 'sharp';
import { markSvg, palette } from '@/domain/brand';

const gradient = (radius: number): string =>
  `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${palette.blue}"/><stop offset="1" stop-color="${palette.brand}"/></linearGradient>` +
  `<rect width="100" height="100" rx="${radius}" fill="url(#g)"/>`;

const mark = (size: number, colour?: string): string =>
  `<svg x="${50 - size / 2}" y="${50 - size / 2}" width="${size}" height="${size}">${markSvg(colour)}</svg>`;

const ICONS: [file: string, pixels: number, drawing: string][] = [
  ['assets/icon.png', 1024, gradient(0) + mark(62, palette.white)],
  ['assets/adaptive-icon.png', 1024, mark(42, palette.white)],
  ['assets/notification-icon.png', 96, mark(90, palette.white)],
  ['assets/splash.png', 512, mark(70)],
  ['assets/favicon.png', 96, gradient(22) + mark(72, palette.white)],
  ['public/icon-192.png', 192, gradient(0) + mark(56, palette.white)],
  ['public/icon-512.png', 512, gradient(0) + mark(56, palette.white)],
];

for (const [file, pixels, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).png().toFile(file);
}
