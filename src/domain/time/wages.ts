/** Minutes and pay. */
import type { Business } from '@contracts/business';
import type { Instant } from '@contracts/stored';
import type { TimeTotals, Worked } from '@contracts/time';
import { MINUTE_MS } from '../calendar/days';
import { scaleAmount, sum } from '../money/amounts';

/** Seconds are cut off before subtracting, so that the minutes agree with the times shown. */
export const minuteOf = (instant: Instant): number => Math.floor(Date.parse(instant) / MINUTE_MS);

export const minutesBetween = (start: Instant, end: Instant): number =>
  Math.max(0, minuteOf(end) - minuteOf(start));

export const USUAL_PAID_BREAK_MINUTES = 20;

/** The longest break that is paid. An entry keeps the length that held at its first break. */
export const paidBreakMinutesFor = ({ payroll }: Business, entry?: Timed): number =>
  (entry?.breaks.length ? entry.paidBreakMinutes : undefined) ??
  payroll?.paidBreakMinutes ??
  USUAL_PAID_BREAK_MINUTES;

export type Timed = Pick<Worked, 'clockIn' | 'clockOut' | 'breaks'> & { paidBreakMinutes?: number };

interface TakenBreak {
  start: Instant;
  end: Instant;
  minutes: number;
  paid: boolean;
}

/** The breaks as they count: in order, within the entry, and joined where they meet. A long one is unpaid, whole. */
export function breaksTaken(
  { clockIn, clockOut, breaks, paidBreakMinutes = USUAL_PAID_BREAK_MINUTES }: Timed,
  now: Instant,
): TakenBreak[] {
  const until = clockOut ?? now;
  const within = (at: Instant): Instant => (at > until ? until : at < clockIn ? clockIn : at);
  const spans: Pick<TakenBreak, 'start' | 'end'>[] = [];
  for (const taken of [...breaks].sort((a, b) => a.start.localeCompare(b.start))) {
    const [start, end] = [within(taken.start), within(taken.end ?? until)];
    const last = spans.at(-1);
    if (!last || minuteOf(start) > minuteOf(last.end)) spans.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return spans.flatMap(({ start, end }) => {
    const minutes = minutesBetween(start, end);
    return minutes > 0 && start >= clockIn ? { start, end, minutes, paid: minutes <= paidBreakMinutes } : [];
  });
}

export const unpaidMinutes = (entry: Timed, now: Instant): number =>
  sum(breaksTaken(entry, now).map(({ minutes, paid }) => (paid ? 0 : minutes)));

/** Unlike an entry's `minutes`, this counts a running one up to now. */
export const minutesSoFar = (entry: Timed, now: Instant): number =>
  minutesBetween(entry.clockIn, entry.clockOut ?? now) - unpaidMinutes(entry, now);

export const wageFor = (minutes: number, hourlyMinor: number): number =>
  scaleAmount(hourlyMinor, minutes, 60);

/** A period's wage is the sum of its entries' rounded wages. Running entries add nothing yet. */
export const totalsOf = (entries: TimeTotals[]): TimeTotals => ({
  minutes: sum(entries.map(({ minutes }) => minutes)),
  wageMinor: sum(entries.map(({ wageMinor }) => wageMinor)),
});
