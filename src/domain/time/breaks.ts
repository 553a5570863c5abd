/** Breaks as the clock records them. Taps may arrive late, twice or from two phones, and none is refused. */
import type { Instant } from '@contracts/stored';
import type { Break, Worked } from '@contracts/time';

export const runningBreak = ({ clockOut, breaks }: Worked): Break | undefined =>
  clockOut ? undefined : breaks.find(({ end }) => !end);

export const withBreakStarted = (breaks: Break[], at: Instant): Break[] =>
  breaks.some(({ start }) => start === at) ? breaks : [...breaks, { start: at, end: null }];

/** Ends each break that was going on at that time. If there was none, the device's clock has gone back. */
export function withBreakEnded(breaks: Break[], at: Instant): Break[] {
  const goingOn = breaks.filter(({ start, end }) => start <= at && at <= (end ?? at));
  const ending = goingOn.length > 0 ? goingOn : breaks.filter(({ end }) => !end);
  return breaks.map((taken) => (ending.includes(taken) ? { ...taken, end: at } : taken));
}
