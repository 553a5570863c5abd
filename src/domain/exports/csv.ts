/** The one CSV writer, for the server and for devices. Text that a spreadsheet would run as a formula stays text. */
// This build needs nothing of Node's, so it runs on phones too.
import { stringify } from 'csv-stringify/browser/esm/sync';
import { decimalText, minorDigits, scaleAmount } from '../money/amounts';

export interface CsvFile {
  name: string;
  mimeType: string;
  content: string;
}

export type Cell = string | number | null | undefined;

/**
 * Where Excel expects semicolons, it splits our cells at those and at line breaks, quoted or not. A dash or a plus
 * there is mostly a list or a phone number, so it counts only before a call: `NAME(` or `program|`.
 */
const FORMULA_WITHIN = /([;\t\r\n])(?=[ "]*([=@]|[+-][^;\t\r\n]*(\w\(|\|)))/g;

/** Without the byte order mark, Excel reads UTF-8 in the computer's own code page. */
export const csvText = (rows: Cell[][], { bom = true } = {}): string =>
  stringify(rows, {
    bom,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { string: (text) => text.replace(FORMULA_WITHIN, "$1'") },
    // A lone line break is not the record delimiter, so it would go unquoted.
    quoted_match: /[\r\n;\t]/,
  });

export const csvFile = (name: string, rows: Cell[][], options?: { bom: boolean }): CsvFile => ({
  name,
  mimeType: 'text/csv',
  content: csvText(rows, options),
});

export const hoursText = (minutes: number): string => decimalText(scaleAmount(minutes, 100, 60), 2);

/** A negative amount goes as a number, since text that begins with a minus is escaped like a formula. */
export function amountCell(minor: number, currency: string): Cell {
  const text = decimalText(minor, minorDigits(currency));
  return minor < 0 ? Number(text) : text;
}
