/** Times, lengths and rhythms as owners write them. */
import type { Repeat } from '@contracts/series';
import type { ClockTime } from '../../calendar/days';
import { parseClockTime } from '../../calendar/typed';
import { quoted, RowFault } from '../importer';
import { wordsOf } from '../table';

const DAY_MINUTES = 1_440;

export function needTime(what: string, cell: string): ClockTime {
  if (!cell) throw new RowFault(`There is no ${what}.`);
  // Few homes are cleaned at half past one at night, and a 24-hour clock would write 01:30.
  if (/^[1-5]([:.]\d\d)?$/.test(cell)) throw new RowFault(`Add AM or PM to the ${what} ${quoted(cell)}.`);
  const time = parseClockTime(cell.replace(/^noon$/i, '12').replace(/(:\d\d):\d\d/, '$1'));
  if (!time) throw new RowFault(`The ${what} ${quoted(cell)} is not a time. Write it like 9:30 AM or 14:00.`);
  return time;
}

const minuteOfDay = (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** An end before the start is on the next day. */
export const minutesBetween = (start: ClockTime, end: ClockTime): number =>
  (minuteOfDay(end) - minuteOfDay(start) + DAY_MINUTES) % DAY_MINUTES;

/** No visit is shorter than this many minutes, or longer than this many hours. */
const BARE_HOURS_UP_TO = 14;

/** Takes `2 hours`, `90 min`, `3,5 h`, `1:30` and `1h30`. A bare number has its header's unit, or the likely one. */
export function needMinutes(cell: string, header: string): number {
  const typed = cell
    .toLowerCase()
    .replace(/\s|and/g, '')
    .replace(',', '.');
  const unit = /min/i.test(header)
    ? 'm'
    : /hour|hr/i.test(header) || Number(typed) <= BARE_HOURS_UP_TO
      ? 'h'
      : 'm';
  const [read, hours = 0, minutes = 0] =
    /^(?:(\d{0,4}\.?\d{1,15})(?::|h(?:ou)?r?s?\.?))?(?:(\d{1,5})(?::00|m(?:in(?:ute)?s?\.?)?)?)?$/.exec(
      /^[\d.]+$/.test(typed) ? Number(typed) + unit : typed,
    ) ?? [];
  if (!read)
    throw new RowFault(`The duration ${quoted(cell)} is not clear. Write it like 2 hours or 90 min.`);
  return Math.round(Number(hours) * 60) + Number(minutes);
}

const COUNTS = ['one', 'two|other|second', 'three|third', 'four|fourth', 'five', 'six', 'seven', 'eight'];

/** Null for a single visit. "Bimonthly" is refused, since it means two things. */
export function needRhythm(cell: string): Repeat | null {
  const words = wordsOf(cell)
    .replace(/^(bi ?weekly|fortnightly|(every )?fortnight|eow)$/, '2 weeks')
    .replace(/^tri ?weekly$/, '3 weeks')
    .replace(/^quarterly$/, '3 months')
    .replace(/^(yearly|annually)$/, '12 months');
  if (!cell || /^(once|one ?(off|time)|single|no|none|never|does not repeat)$/.test(words)) return null;
  const [, count = '1', unit] =
    /^(?:every |each |once a )?(?:(\w+?) ?)?(w(?:ee)?k|month)(?:s|ly)?$/.exec(words) ?? [];
  const every = parseInt(count, 10) || COUNTS.findIndex((names) => names.split('|').includes(count)) + 1;
  if (!unit || !every || /\dx/.test(count)) {
    throw new RowFault(
      `${quoted(cell)} is not clear as a repeat. Write weekly, every 2 weeks, monthly or once.`,
    );
  }
  return { every, unit: unit === 'month' ? 'month' : 'week' };
}

const WEEKDAYS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];

/** Takes `Mon, Thu`, `Tuesdays and Fridays` and `Mon–Fri`. Sunday is 0. */
export function needWeekdays(cell: string): number[] {
  const days = cell
    .toLowerCase()
    .replace(/ ?(-|–|\bto\b) ?/g, '-')
    .split(/[\s,;/&+.]+/)
    .filter((word) => word && word !== 'and')
    .flatMap((range) => {
      const [from, to = from] = range.split('-').map((name) => WEEKDAYS.indexOf(name.slice(0, 2)));
      if (from < 0 || to < 0)
        throw new RowFault(`${quoted(cell)} is not clear as days. Write it like Mon, Thu.`);
      return Array.from({ length: ((to - from + 7) % 7) + 1 }, (_, step) => (from + step) % 7);
    });
  return [...new Set(days)].sort();
}
