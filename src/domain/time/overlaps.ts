/** Two entries of one member that share a minute are both flagged, for as long as they do. */
import type { TimeEntry } from '@contracts/time';
import { MINUTE_MS } from '../calendar/days';
import { find, type Steps, update } from '../records/steps';
import { LONG_MINUTES, wasFound, withFindings } from './flags';
import { minuteOf } from './wages';

type Span = Pick<TimeEntry, 'id' | 'memberId' | 'clockIn' | 'clockOut'>;

/** Without a bound, one clock-in from a device set to 1970 would flag all that its member has ever worked. */
const REACH_MINUTES = 7 * 24 * 60;

/** A running entry is taken to last as long as an ordinary one can. */
function minutesCovered({ clockIn, clockOut }: Span): { start: number; end: number } {
  const start = minuteOf(clockIn);
  const end = clockOut ? Math.min(minuteOf(clockOut), start + REACH_MINUTES) : start + LONG_MINUTES;
  return { start, end };
}

export function shareAMinute(one: Span, other: Span): boolean {
  const [a, b] = [minutesCovered(one), minutesCovered(other)];
  return Math.max(a.start, b.start) < Math.min(a.end, b.end);
}

function* overlapping(entry: Span): Steps<TimeEntry[]> {
  const { start, end } = minutesCovered(entry);
  const [gte, lt] = [start - REACH_MINUTES, end].map((minute) => new Date(minute * MINUTE_MS).toISOString());
  const others = {
    memberId: entry.memberId,
    id: { not: entry.id },
    clockIn: { gte, lt },
  };
  const finished = yield* find('timeEntries', { ...others, clockOut: { gt: entry.clockIn } });
  const running = entry.clockOut ? yield* find('timeEntries', { ...others, clockOut: null }) : [];
  return [...finished, ...running].filter((other) => shareAMinute(entry, other));
}

/**
 * Puts the other entries' flags right for an entry that is about to be added, moved or removed.
 * Returns whether the entry itself will overlap any.
 */
export function* reflagNeighbours(before: TimeEntry | undefined, after: Span | undefined): Steps<boolean> {
  const former = before && wasFound(before, 'overlap') ? yield* overlapping(before) : [];
  const current = after ? yield* overlapping(after) : [];
  for (const other of current) yield* update('timeEntries', other, withFindings(other, { overlap: true }));
  for (const other of former.filter(({ id }) => !current.some((entry) => entry.id === id))) {
    const freed = (yield* overlapping(other)).every(({ id }) => id === before?.id);
    if (freed) yield* update('timeEntries', other, withFindings(other, { overlap: false }));
  }
  return current.length > 0;
}
