/** Every entry is written here, so that its day, minutes, wage and flags always follow from its times. */
import type { Paid, TimeEntry, TimeTotals } from '@contracts/time';
import { dayOf } from '../calendar/days';
import { adjustmentDay } from '../payroll/lock';
import type { Occasion } from '../records/operation';
import { find, insert, type Steps, update } from '../records/steps';
import { type Findings, LONG_BREAK_MINUTES, LONG_MINUTES, withFindings } from './flags';
import { reflagNeighbours } from './overlaps';
import {
  breaksTaken,
  minuteOf,
  minutesBetween,
  minutesSoFar,
  paidBreakMinutesFor,
  type Timed,
  wageFor,
} from './wages';

export type Trail = Pick<TimeEntry, 'editedBy' | 'editReason' | 'edits'>;

function payOf(entry: Paid & Timed): TimeTotals {
  const minutes = entry.clockOut ? minutesSoFar(entry, entry.clockOut) : 0;
  return { minutes, wageMinor: wageFor(minutes, entry.wageRateMinor) };
}

const hasLongBreak = (entry: Timed): boolean =>
  entry.clockOut !== null &&
  breaksTaken(entry, entry.clockOut).some(({ minutes }) => minutes > LONG_BREAK_MINUTES);

const checkLength = ({ clockIn, clockOut }: Paid): Findings => ({
  long: clockOut !== null && minutesBetween(clockIn, clockOut) > LONG_MINUTES,
  backwards: clockOut !== null && minuteOf(clockOut) < minuteOf(clockIn),
});

export function* insertEntry(
  { id, ...fields }: Paid & Pick<TimeEntry, 'id' | 'memberId'> & Partial<Trail>,
  findings: Findings,
  { business }: Occasion,
): Steps<TimeEntry> {
  const entry = { ...fields, paidBreakMinutes: paidBreakMinutesFor(business) };
  const day = dayOf(entry.clockIn, business.timeZone);
  const overlap = yield* reflagNeighbours(undefined, { id, ...entry });
  return yield* insert('timeEntries', id, {
    editedBy: null,
    editReason: null,
    edits: [],
    ...entry,
    ...payOf(entry),
    ...withFindings(
      { flags: [], clearedFlags: [] },
      {
        ...findings,
        ...checkLength(entry),
        overlap,
        no_wage: entry.wageRateMinor === 0,
        long_break: hasLongBreak(entry),
      },
    ),
    travel: entry.travel && !entry.jobId,
    day,
    adjustedOn: adjustmentDay(business, day),
  });
}

/** Only what has changed is checked again, so a flag that an admin has cleared stays cleared otherwise. */
export function* updateEntry(
  before: TimeEntry,
  changes: Partial<Paid & Trail>,
  findings: Findings,
  { business }: Occasion,
): Steps<TimeEntry> {
  const paidBreakMinutes = paidBreakMinutesFor(business, before);
  const entry = { ...before, ...changes, paidBreakMinutes };
  const day = entry.clockIn === before.clockIn ? before.day : dayOf(entry.clockIn, business.timeZone);
  const pay = payOf(entry);
  const samePay =
    day === before.day && pay.minutes === before.minutes && entry.wageRateMinor === before.wageRateMinor;
  const moved = entry.clockIn !== before.clockIn || entry.clockOut !== before.clockOut;
  return yield* update('timeEntries', before, {
    ...changes,
    ...pay,
    ...withFindings(before, {
      ...findings,
      ...(moved && { ...checkLength(entry), overlap: yield* reflagNeighbours(before, entry) }),
      ...(entry.wageRateMinor !== before.wageRateMinor && { no_wage: entry.wageRateMinor === 0 }),
      ...((moved || !samePay) && { long_break: hasLongBreak(entry) }),
    }),
    travel: entry.travel && !entry.jobId,
    paidBreakMinutes,
    day,
    adjustedOn: samePay ? before.adjustedOn : adjustmentDay(business, day),
  });
}

/** A member's first wage also covers what they clocked before it was set. */
export function* applyFirstWage(memberId: string, wageRateMinor: number, occasion: Occasion): Steps<void> {
  for (const entry of yield* find('timeEntries', { memberId, wageRateMinor: 0 })) {
    yield* updateEntry(entry, { wageRateMinor }, {}, occasion);
  }
}
