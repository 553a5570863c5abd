/** Minutes and pay. */
import type { Instant } from '@contracts/stored';
import type { TimeTotals, Worked } from '@contracts/time';
import { MINUTE_MS } from '../calendar/days';
import { scaleAmount, sum } from '../money/amounts';

/** Seconds are cut off before subtracting, so that the minutes agree with the times shown. */
export const minuteOf = (instant: Instant): number => Math.floor(Date.parse(instant) / MINUTE_MS);

export const minutesBetween = (start: Instant, end: Instant): number =>
  Math.max(0, minuteOf(end) - minuteOf(start));

/** Unlike an entry's `minutes`, this counts a running one up to now. */
export const minutesSoFar = (
  { clockIn, clockOut }: Pick<Worked, 'clockIn' | 'clockOut'>,
  now: Instant,
): number => minutesBetween(clockIn, clockOut ?? now);

export const wageFor = (minutes: number, hourlyMinor: number): number =>
  scaleAmount(hourlyMinor, minutes, 60);

/** A period's wage is the sum of its entries' rounded wages. Running entries add nothing yet. */
export const totalsOf = (entries: TimeTotals[]): TimeTotals => ({
  minutes: sum(entries.map(({ minutes }) => minutes)),
  wageMinor: sum(entries.map(({ wageMinor }) => wageMinor)),
});
