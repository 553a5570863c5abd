/** Breaks as the clock records them. Taps may arrive late, twice or from two phones, and none is refused. */
import type { Instant } from '@contracts/stored';
import type { Break, TimeEntry, Worked } from '@contracts/time';
import { breaksTaken, minutesBetween } from './wages';

export const runningBreak = ({ clockOut, breaks }: Worked): Break | undefined =>
  clockOut ? undefined : breaks.find(({ end }) => !end);

export const withBreakStarted = (breaks: Break[], at: Instant): Break[] =>
  breaks.some(({ start }) => start === at) ? breaks : [...breaks, { start: at, end: null }];

/** Ends each break that was going on at that time. If there was none, the device's clock has gone back. */
export function withBreakEnded(breaks: Break[], at: Instant): Break[] {
  const goingOn = breaks.filter(({ start, end }) => (end ? end === at : start <= at));
  const ending = goingOn.length > 0 ? goingOn : breaks.filter(({ end }) => !end);
  return breaks.map((taken) => (ending.includes(taken) ? { ...taken, end: at } : taken));
}

export interface Stretch extends Break {
  type: 'work' | 'paid_break' | 'unpaid_break';
}

/** An entry cut at its breaks, in order. The last stretch of a running one has no end. */
export function stretchesOf(entry: TimeEntry, now: Instant): Stretch[] {
  const stretches: Stretch[] = [];
  let since = entry.clockIn;
  function add(type: Stretch['type'], end: Instant | null): void {
    if (!end || minutesBetween(since, end) > 0 || entry.breaks.length === 0)
      stretches.push({ type, start: since, end });
    since = end ?? since;
  }

  const running = runningBreak(entry);
  for (const { start, end, paid } of breaksTaken(entry, running?.start ?? now)) {
    add('work', start);
    add(paid ? 'paid_break' : 'unpaid_break', end);
  }
  add('work', running?.start ?? entry.clockOut);
  if (running) add(isStillPaid(entry, running, now) ? 'paid_break' : 'unpaid_break', null);
  return stretches;
}

export const isStillPaid = ({ paidBreakMinutes }: TimeEntry, { start }: Break, now: Instant): boolean =>
  paidBreakMinutes > 0 && minutesBetween(start, now) <= paidBreakMinutes;
