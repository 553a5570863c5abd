/** Days and clock times in a business's time zone. Zone data is moment-timezone's everywhere, never Intl's. */
import moment from 'moment-timezone';
import type { Day, Instant } from '@contracts/stored';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both ends count. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** A time on the wall, on the 24-hour clock: `09:30`. */
export type ClockTime = string;

export const addMs = (instant: Instant, ms: number): Instant =>
  new Date(Date.parse(instant) + ms).toISOString();

/** What the zone's clocks show at that instant, written as if it were UTC. */
export function wallClock(instant: Instant, timeZone: string): string {
  const minutesWest = moment.tz.zone(timeZone)!.utcOffset(Date.parse(instant));
  return addMs(instant, -minutesWest * MINUTE_MS);
}

export const dayOf = (instant: Instant, timeZone: string): Day => wallClock(instant, timeZone).slice(0, 10);

export const clockTimeOf = (instant: Instant, timeZone: string): ClockTime =>
  wallClock(instant, timeZone).slice(11, 16);

/** A time that the clocks skip moves forward; one that they repeat is the earlier. */
export function instantAt(day: Day, time: ClockTime, timeZone: string): Instant {
  const wall = `${day}T${time}Z`;
  return addMs(wall, moment.tz.zone(timeZone)!.parse(Date.parse(wall)) * MINUTE_MS);
}

export const startOfDay = (day: Day, timeZone: string): Instant => instantAt(day, '00:00', timeZone);

export const addDays = (day: Day, days: number): Day => addMs(day, days * DAY_MS).slice(0, 10);

/** The 31st becomes the last day of a shorter month. */
export const addMonths = (day: Day, months: number): Day =>
  moment.utc(day).add(months, 'months').format('YYYY-MM-DD');

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const daysIn = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** `weekStartsOn` is 0 for Sunday. */
export function weekOf(day: Day, weekStartsOn: number): DayRange {
  const from = addDays(day, -((new Date(day).getUTCDay() - weekStartsOn + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthOf(day: Day): DayRange {
  const from = `${day.slice(0, 8)}01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** The whole weeks that a month's page of a calendar shows. */
export function weeksOfMonth(day: Day, weekStartsOn: number): Day[][] {
  const month = monthOf(day);
  const days = daysIn({ from: weekOf(month.from, weekStartsOn).from, to: weekOf(month.to, weekStartsOn).to });
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

/** A first guess at a new business's zone. moment's own guess would turn UTC into Abidjan. */
export function deviceZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return moment.tz.zone(timeZone)?.name ?? 'UTC';
}
