/** What each view of the calendar covers. */
import type { Job } from '@contracts/jobs';
import type { Day, Instant } from '@contracts/stored';
import { addDays, addMonths, type DayRange, MINUTE_MS, monthOf, startOfDay, weekOf } from '../calendar/days';

export type Unit = 'month' | 'week' | 'day';

export function periodOf(unit: Unit, day: Day, weekStartsOn: number): DayRange {
  if (unit === 'day') return { from: day, to: day };
  return unit === 'week' ? weekOf(day, weekStartsOn) : monthOf(day);
}

/** How far the month's list of coming jobs reaches. */
export const DAYS_AHEAD = 7;

/** The days whose jobs a view draws, which are more than its period. */
export function drawnDays(unit: Unit, day: Day, weekStartsOn: number): DayRange {
  const { from, to } = periodOf(unit, day, weekStartsOn);
  return {
    from: weekOf(from, weekStartsOn).from,
    to: unit === 'month' ? addDays(to, DAYS_AHEAD) : weekOf(to, weekStartsOn).to,
  };
}

export const stepBy = (unit: Unit, day: Day, steps: number): Day =>
  unit === 'month' ? addMonths(day, steps) : addDays(day, steps * (unit === 'week' ? 7 : 1));

/** A stretch of time. Its end is not part of it. */
export type Span = Pick<Job, 'start' | 'end'>;

export const spanOf = ({ from, to }: DayRange, timeZone: string): Span => ({
  start: startOfDay(from, timeZone),
  end: startOfDay(addDays(to, 1), timeZone),
});

/** When the clocks change, it lasts 23 or 25 hours. */
export const spanOfDay = (day: Day, timeZone: string): Span => spanOf({ from: day, to: day }, timeZone);

export const minutesFrom = (start: Instant, end: Instant): number =>
  (Date.parse(end) - Date.parse(start)) / MINUTE_MS;

/** A job across midnight is in both its days. */
export const jobsIn = ({ start, end }: Span, jobs: Job[]): Job[] =>
  jobs.filter((job) => job.start < end && job.end > start);

export const jobsOn = (day: Day, jobs: Job[], timeZone: string): Job[] =>
  jobsIn(spanOfDay(day, timeZone), jobs);

export const dayNumber = (day: Day): number => Number(day.slice(8));
