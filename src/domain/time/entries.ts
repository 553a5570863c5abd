/** Every entry is written here, so that its day, minutes, wage and flags always follow from its times. */
import type { Paid, TimeEntry, TimeTotals } from '@contracts/time';
import { dayOf } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { find, insert, type Steps, update } from '../records/steps';
import { type Findings, LONG_MINUTES, withFindings } from './flags';
import { reflagNeighbours } from './overlaps';
import { minuteOf, minutesBetween, wageFor } from './wages';

export type Trail = Pick<TimeEntry, 'editedBy' | 'editReason' | 'edits'>;

function payOf({ clockIn, clockOut, wageRateMinor }: Paid): TimeTotals {
  const minutes = clockOut ? minutesBetween(clockIn, clockOut) : 0;
  return { minutes, wageMinor: wageFor(minutes, wageRateMinor) };
}

const checkLength = ({ clockIn, clockOut }: Paid): Findings => ({
  long: clockOut !== null && minutesBetween(clockIn, clockOut) > LONG_MINUTES,
  backwards: clockOut !== null && minuteOf(clockOut) < minuteOf(clockIn),
});

export function* insertEntry(
  { id, ...entry }: Paid & Pick<TimeEntry, 'id' | 'memberId'> & Partial<Trail>,
  findings: Findings,
  { business }: Occasion,
): Steps<TimeEntry> {
  const overlap = yield* reflagNeighbours(undefined, { id, ...entry });
  return yield* insert('timeEntries', id, {
    editedBy: null,
    editReason: null,
    edits: [],
    ...entry,
    ...payOf(entry),
    ...withFindings(
      { flags: [], clearedFlags: [] },
      { ...findings, ...checkLength(entry), overlap, no_wage: entry.wageRateMinor === 0 },
    ),
    travel: entry.travel && !entry.jobId,
    day: dayOf(entry.clockIn, business.timeZone),
  });
}

/** Only what has changed is checked again, so a flag that an admin has cleared stays cleared otherwise. */
export function* updateEntry(
  before: TimeEntry,
  changes: Partial<Paid & Trail>,
  findings: Findings,
  { business }: Occasion,
): Steps<TimeEntry> {
  const entry = { ...before, ...changes };
  const moved = entry.clockIn !== before.clockIn || entry.clockOut !== before.clockOut;
  return yield* update('timeEntries', before, {
    ...changes,
    ...payOf(entry),
    ...withFindings(before, {
      ...findings,
      ...(moved && { ...checkLength(entry), overlap: yield* reflagNeighbours(before, entry) }),
      ...(entry.wageRateMinor !== before.wageRateMinor && { no_wage: entry.wageRateMinor === 0 }),
    }),
    travel: entry.travel && !entry.jobId,
    day: entry.clockIn === before.clockIn ? before.day : dayOf(entry.clockIn, business.timeZone),
  });
}

/** A member's first wage also covers what they clocked before it was set. */
export function* applyFirstWage(memberId: string, wageRateMinor: number, occasion: Occasion): Steps<void> {
  for (const entry of yield* find('timeEntries', { memberId, wageRateMinor: 0 })) {
    yield* updateEntry(entry, { wageRateMinor }, {}, occasion);
  }
}
