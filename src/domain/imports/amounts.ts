import * as field from '@contracts/fields';
import { decimalText, minorDigits, parseDecimal } from '../money/amounts';
import { checked, quoted, RowFault } from './importer';
import type { Table } from './table';

/**
 * Reads the amounts in a table's columns of these uses. `1,060` is a thousand and sixty only where a dollar or
 * pound sign, or the way in which the other amounts mark their decimals, says so.
 */
export function amountReader<Use extends string>(
  { columns, rows }: Table<Use>,
  uses: NoInfer<Use>[],
  currency: string,
): (what: string, cell: string) => number {
  const digits = minorDigits(currency);
  const code = new RegExp(`${currency}|^[A-Z]{1,2}(?=\\$)`, 'i');
  const amounts = columns.filter(({ use }) => uses.includes(use));
  const [point, comma] = [/\.\d\d?(?![\d.,])/, /,\d\d?(?![\d.,])/].map((decimals) =>
    amounts.some(({ index }) => rows.some(({ cells }) => decimals.test(cells[index] ?? ''))),
  );

  return (what, cell) => {
    if (!cell) throw new RowFault(`There is no ${what}.`);
    const typed = cell.replace(code, '').replace(/^\((.*)\)$/, '-$1');
    const decimalMark = point !== comma ? (point ? '.' : ',') : /^[$£]/.test(cell) ? '.' : '';
    const amount = parseDecimal(typed, digits) ?? parseDecimal(typed + decimalMark, digits);
    if (amount !== null) return checked(`The ${what} ${quoted(cell)}`, field.amount, amount);
    const example = decimalText(1060 * 10 ** digits, digits);
    throw new RowFault(`The ${what} ${quoted(cell)} is not clear as an amount. Write it like ${example}.`);
  };
}
