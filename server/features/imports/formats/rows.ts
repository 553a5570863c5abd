import { setImmediate as letOthersRun } from 'node:timers/promises';
import { tooLargeToImport, tooManyRows } from '@/domain/imports/files';
import { HEADER_DEPTH, type SheetRow } from '@/domain/imports/table';
import { LIMITS } from '@contracts/limits';

/** Housecall Pro writes seven columns for each address of the customer who has the most. */
const MOST_COLUMNS = 5_000;
/** As in a spreadsheet. */
const LONGEST_CELL = 32_767;
const STRETCH_MS = 4;

/** Goes through many items without keeping other requests waiting. */
export async function eachInStretches<T>(
  items: Iterable<T> | AsyncIterable<T>,
  visit: (item: T) => void,
): Promise<void> {
  let since = performance.now();
  for await (const item of items) {
    visit(item);
    if (performance.now() - since < STRETCH_MS) continue;
    await letOthersRun();
    since = performance.now();
  }
}

/** Empties the list as it goes, so that what has been dealt with takes no more memory. */
export function* draining<T>(items: T[]): Generator<T> {
  items.reverse();
  while (items.length > 0) yield items.pop()!;
}

/** Programs write phones, postal codes and invoice numbers as `="01234"`, `1038.0` or `7.205550111E+09`. */
function plainDigits(cell: string): string {
  const [, decimals, exponent] = /^\d\.(\d{1,14})E\+(\d\d?)$/i.exec(cell) ?? [];
  // With fewer decimals than that, digits are lost for good.
  if (decimals?.length >= Number(exponent)) return String(Number(cell));
  return cell.replace(/^="(.*)"$|^(\d+)\.0$/, '$1$2');
}

const tidy = (cell: string): string =>
  cell && plainDigits(cell.slice(0, LONGEST_CELL).replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ').trim());

/** A row of dashes is as empty as a blank one. */
const saysSomething = (cell: string): boolean => /[^\s`=_*~|+.–—-]/.test(cell);

/** Numbers the rows and drops the empty ones. It stops as soon as they are too many, even with a title and a total. */
export async function collectRows(lines: Iterable<string[]> | AsyncIterable<string[]>): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let row = 0;
  await eachInStretches(lines, (line) => {
    row++;
    if (line.length > MOST_COLUMNS) throw tooLargeToImport(`has over ${MOST_COLUMNS} columns`);
    const cells = line.map(tidy);
    if (cells.some(saysSomething)) rows.push({ row, cells });
    if (rows.length > LIMITS.importRows + 2 * HEADER_DEPTH) throw tooManyRows();
  });
  return rows;
}
