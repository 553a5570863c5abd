/** What the PDF and the printed page share. Lengths are in points. */
import { create } from 'qrcode';
import { palette } from '../../brand';

export const MARGIN = 48;

export const PAPER_SIZES = { LETTER: { width: 612, height: 792 }, A4: { width: 595, height: 842 } };

/** A QR code as one path, with a bar for each run of dark squares. */
export function qrSvg(url: string): string {
  const { size, data } = create(url).modules;
  const rows = Array.from({ length: size }, (_, y) =>
    [
      ...data
        .subarray(y * size, (y + 1) * size)
        .join('')
        .matchAll(/1+/g),
    ]
      .map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`)
      .join(''),
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">` +
    `<path fill="${palette.ink}" d="${rows.join('')}"/></svg>`
  );
}
