/** Dates as sheets hold them. The order of day and month is never guessed from the country: exports ignore it. */
import * as field from '@contracts/fields';
import type { DateOrder } from '@contracts/imports';
import type { Day } from '@contracts/stored';
import { addDays } from '../calendar/days';
import { parseDay } from '../calendar/typed';
import { quoted, RowFault } from './importer';
import type { Table } from './table';

const LONGEST_DATE = 60;
const FIGURES = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+\d{4}$/;
const TIME_AFTER = /(?:T|,? (?:at )?)(\d{1,2}:\d\d.*)$/i;
/** A spreadsheet counts its days from here, and shows the count when a cell has lost its format. */
const SERIAL_ZERO = '1899-12-30';

/** Without its weekday and its time, and with the year in full. */
const bareDate = (cell: string): string =>
  cell
    .slice(0, LONGEST_DATE)
    .replace(/\s/g, ' ')
    .replace(TIME_AFTER, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^((?:\d\d?|[a-z]+)\W+\w+\W+)(\d\d)$/i, (_, start: string, year: string) => `${start}20${year}`);

export const timeIn = (cell: string): string => TIME_AFTER.exec(cell.slice(0, LONGEST_DATE))?.[1] ?? '';

interface Finding {
  /** The one order in which all of the file's dates make sense. */
  order?: DateOrder;
  /** Without such an order: the first date that could be read either way. */
  twoWay?: { row: number; date: string };
}

export function dateOrderIn({ columns, rows }: Table, uses: string[]): Finding {
  const proven = new Set<DateOrder>();
  let twoWay: Finding['twoWay'];
  for (const { index } of columns.filter(({ use }) => uses.includes(use))) {
    for (const { row, cells } of rows) {
      const [date = '', ...figures] = FIGURES.exec(bareDate(cells[index] ?? '')) ?? [];
      const [first, second] = figures.map(Number);
      if (!first || !second || first === second || Math.min(first, second) > 12) continue;
      if (first > 12) proven.add('day-first');
      else if (second > 12) proven.add('month-first');
      else if (!twoWay && dayIn(date)) twoWay = { row, date };
    }
  }
  return proven.size === 1 ? { order: [...proven][0] } : { twoWay };
}

const PATTERNS = { 'month-first': 'MM/DD/YYYY', 'day-first': 'DD/MM/YYYY' } as const;

/** Leave the order out only for a file that has no date which could be read either way. */
export function dayIn(cell: string, order?: DateOrder): Day | null {
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(cell)) return addDays(SERIAL_ZERO, parseInt(cell, 10));
  if (!order) return dayIn(cell, 'month-first') ?? dayIn(cell, 'day-first');
  return field.day.safeParse(parseDay(bareDate(cell), PATTERNS[order])).data ?? null;
}

export function needDay(what: string, cell: string, order?: DateOrder): Day {
  const day = dayIn(cell, order);
  if (day) return day;
  throw new RowFault(
    cell ? `The ${what} ${quoted(cell)} is not a date. Write it like 2027-01-18.` : `There is no ${what}.`,
  );
}
