/** The days that a repeat names. Only dates are counted here, so no clock change can shift one. */
import { fieldRefusal } from '@contracts/refusal';
import { LAST, type Repeat } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { addDays, daysBetween } from '../calendar/days';

const A_SUNDAY: Day = '1899-12-24';

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const dayOfMonthOf = (day: Day): number => Number(day.slice(8));

/** Which Tuesday of its month a Tuesday is. Not every month has a fifth, so that one is the last. */
export const nthOf = (day: Day): NonNullable<Repeat['nth']> =>
  ([1, 2, 3, 4, LAST] as const)[Math.floor((dayOfMonthOf(day) - 1) / 7)];

const daysUntil = (from: number, weekday: number): number => (weekday - from + 7) % 7;

export const inWeekOrder = (weekdays: number[], weekStartsOn: number): number[] =>
  [...new Set(weekdays)].sort((a, b) => daysUntil(weekStartsOn, a) - daysUntil(weekStartsOn, b));

/** Takes from the first date what the repeat leaves open, and refuses a repeat that cannot be. */
export function completeRepeat(repeat: Repeat, firstDate: Day, weekStartsOn: number): Repeat {
  const { weekdays = [weekdayOf(firstDate)], dayOfMonth, nth, ...rest } = repeat;
  if (rest.until && rest.count)
    throw fieldRefusal('repeat.count', 'End on a date or after a count, not both.');
  if (rest.unit === 'week') {
    if (dayOfMonth ?? nth) throw fieldRefusal('repeat.unit', 'A day of the month needs a monthly repeat.');
    return { ...rest, weekdays: inWeekOrder(weekdays, weekStartsOn) };
  }
  if (dayOfMonth && (nth ?? repeat.weekdays)) {
    throw fieldRefusal('repeat.dayOfMonth', 'Repeat on a date or on a weekday, not both.');
  }
  if (weekdays.length > 1) throw fieldRefusal('repeat.weekdays', 'A monthly repeat has one weekday.');
  return (nth ?? repeat.weekdays)
    ? { ...rest, weekdays, nth: nth ?? nthOf(firstDate) }
    : { ...rest, dayOfMonth: dayOfMonth ?? dayOfMonthOf(firstDate) };
}

/** A completed repeat, and what it is counted from. */
export interface Rhythm {
  repeat: Repeat;
  firstDate: Day;
  weekStartsOn: number;
}

/** The number of the week or month that holds the day. */
export function periodOf(day: Day, { repeat, weekStartsOn }: Omit<Rhythm, 'firstDate'>): number {
  return repeat.unit === 'week'
    ? Math.floor((daysBetween(A_SUNDAY, day) - weekStartsOn) / 7)
    : Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

const firstOfMonth = (period: number): Day =>
  `${Math.floor(period / 12)}-${String((period % 12) + 1).padStart(2, '0')}-01`;

function daysOfPeriod(period: number, { repeat, weekStartsOn }: Rhythm): Day[] {
  const { unit, weekdays = [], dayOfMonth = 1, nth } = repeat;
  if (unit === 'week') {
    return weekdays.map((day) => addDays(A_SUNDAY, period * 7 + weekStartsOn + daysUntil(weekStartsOn, day)));
  }
  const [first, last] = [firstOfMonth(period), addDays(firstOfMonth(period + 1), -1)];
  if (!nth) return [addDays(first, Math.min(dayOfMonth, dayOfMonthOf(last)) - 1)];
  if (nth === LAST) return [addDays(last, -daysUntil(weekdays[0], weekdayOf(last)))];
  return [addDays(first, daysUntil(weekdayOf(first), weekdays[0]) + (nth - 1) * 7)];
}

/** The first day that fits on or after `firstDate`. "Every N" counts from there. */
export function firstDayOf(rhythm: Rhythm): Day {
  const period = periodOf(rhythm.firstDate, rhythm);
  return [...daysOfPeriod(period, rhythm), ...daysOfPeriod(period + 1, rhythm)].find(
    (day) => day >= rhythm.firstDate,
  )!;
}

/** Each day in turn, without end. */
export function* daysOf(rhythm: Rhythm): Generator<{ day: Day; period: number }, never> {
  for (let period = periodOf(firstDayOf(rhythm), rhythm); ; period += rhythm.repeat.every) {
    for (const day of daysOfPeriod(period, rhythm)) if (day >= rhythm.firstDate) yield { day, period };
  }
}

/** The most days that lie between two visits. */
export const cycleDays = ({ every, unit }: Repeat): number => (unit === 'week' ? every * 7 : every * 31 + 6);
