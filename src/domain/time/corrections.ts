/** What an admin does to entries. Each change leaves the old values, the editor and the reason in sight. */
import equal from 'fast-deep-equal';
import type { InputOf } from '@contracts/endpoint';
import { fieldRefusal } from '@contracts/refusal';
import { type Paid, timeEndpoints, type TimeEntry, type Worked } from '@contracts/time';
import { dayOf } from '../calendar/days';
import { wageRateAt } from '../members/wageRates';
import { refuseLocked } from '../payroll/lock';
import { type MemberContext, operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { get, given, need, remove, type Steps, update } from '../records/steps';
import { insertClaim, workedIn } from './claims';
import { insertEntry, type Trail, updateEntry } from './entries';
import { flagsAt } from './flags';
import { reflagNeighbours } from './overlaps';
import { minuteOf, minutesBetween } from './wages';

const LONGEST_DAYS = 31;

/** For times that a person has typed. A device's are taken as they come, and flagged. */
export function checkTimes({ clockIn, clockOut }: Pick<Worked, 'clockIn' | 'clockOut'>): void {
  if (!clockOut) return;
  if (clockOut <= clockIn) throw fieldRefusal('clockOut', 'The clock-out must be after the clock-in.');
  if (minutesBetween(clockIn, clockOut) > LONGEST_DAYS * 24 * 60) {
    throw fieldRefusal('clockOut', `An entry lasts at most ${LONGEST_DAYS} days.`);
  }
}

/** Breaks that are on record already stay as they are: only their part within the entry counts. */
export function checkBreaks({ clockIn, clockOut, breaks }: Worked, before?: Worked): void {
  breaks.forEach(({ start, end }, index) => {
    if (before?.breaks.some((known) => equal(known, { start, end }))) return;
    if (minuteOf(start) < minuteOf(clockIn) || (clockOut && start >= clockOut)) {
      throw fieldRefusal(`breaks.${index}.start`, 'A break starts between the clock-in and the clock-out.');
    }
    if (end && (end <= start || (clockOut && end > clockOut))) {
      throw fieldRefusal(`breaks.${index}.end`, 'A break ends after its start, and by the clock-out.');
    }
  });
}

const trailOf = (entry: TimeEntry | null, reason: string, { actor, now }: MemberContext): Trail => ({
  editedBy: actor.id,
  editReason: reason,
  edits: [
    ...(entry?.edits ?? []),
    {
      at: now,
      by: actor.id,
      reason,
      before: entry && { ...workedIn(entry), wageRateMinor: entry.wageRateMinor },
    },
  ],
});

export function* addEntry(
  { id, editReason, wageRateMinor, ...input }: InputOf<typeof timeEndpoints.create>,
  context: MemberContext,
): Steps<TimeEntry> {
  checkTimes(input);
  const entry = {
    jobId: null,
    travel: false,
    breaks: [],
    ...given(input),
    ...trailOf(null, editReason, context),
    id: id ?? context.newId(),
    wageRateMinor: wageRateMinor ?? (yield* wageRateAt(input.memberId, input.clockIn)),
  };
  return yield* insertEntry(entry, {}, context);
}

/** The rate follows a moved clock-in, unless an admin has corrected it. */
function* rateAfterMove({ memberId, clockIn, wageRateMinor }: TimeEntry, movedTo: string): Steps<number> {
  if (movedTo === clockIn || wageRateMinor !== (yield* wageRateAt(memberId, clockIn))) return wageRateMinor;
  return yield* wageRateAt(memberId, movedTo);
}

export function* correctEntry(
  entry: TimeEntry,
  input: Partial<Paid>,
  reason: string,
  context: MemberContext,
): Steps<TimeEntry> {
  const worked = workedIn({ ...entry, ...given(input) });
  const moved = worked.clockIn !== entry.clockIn || worked.clockOut !== entry.clockOut;
  if (moved) checkTimes(worked);
  const wageRateMinor = input.wageRateMinor ?? (yield* rateAfterMove(entry, worked.clockIn));
  return yield* updateEntry(
    entry,
    { ...worked, wageRateMinor, ...trailOf(entry, reason, context) },
    { ...(moved && { future: false, past: false }), ...(worked.jobId !== null && { job_missing: false }) },
    context,
  );
}

/** A running entry is in no approved period's lines, so it can be closed or removed whatever its day. */
function* needUnlocked(id: string, { business }: MemberContext): Steps<TimeEntry> {
  const entry = yield* need('timeEntries', id);
  if (entry.clockOut) refuseLocked(business, entry.day);
  return entry;
}

export const correctionOperations = {
  createTimeEntry: operation(timeEndpoints.create, {
    kind: 'timeEntries',
    permission: 'time:manage',
    label: 'Hours added',
    *run(input, context) {
      yield* need('members', input.memberId, 'memberId');
      if (input.jobId) yield* need('jobs', input.jobId, 'jobId');
      refuseLocked(context.business, dayOf(input.clockIn, context.business.timeZone));
      const entry = yield* addEntry(input, context);
      checkBreaks(entry);
      return entry;
    },
  }),

  updateTimeEntry: operation(timeEndpoints.update, {
    kind: 'timeEntries',
    permission: 'time:manage',
    label: 'Hours changed',
    *run({ id, was, editReason, memberId, ...fields }, context) {
      const entry = yield* needUnlocked(id, context);
      if (memberId && memberId !== entry.memberId) {
        yield* need('members', memberId, 'memberId');
        throw fieldRefusal('memberId', 'An entry stays with its member. Remove it, and add another.');
      }
      if (fields.jobId && fields.jobId !== entry.jobId) yield* need('jobs', fields.jobId, 'jobId');
      refuseConflict('timeEntries', entry, { was, ...fields }, context);
      const corrected = yield* correctEntry(entry, fields, editReason, context);
      checkBreaks(corrected, entry);
      if (corrected.day !== entry.day) refuseLocked(context.business, corrected.day);
      return corrected;
    },
  }),

  removeTimeEntry: operation(timeEndpoints.remove, {
    kind: 'timeEntries',
    permission: 'time:manage',
    label: 'Hours removed',
    *run({ id, editReason }, context) {
      const entry = yield* needUnlocked(id, context);
      // A clock-in that was refused at first and taken later has left a claim with this id already.
      const taken = yield* get('timeClaims', id);
      yield* insertClaim(
        taken ? context.newId() : id,
        {
          ...workedIn(entry),
          entryId: taken ? id : null,
          memberId: entry.memberId,
          source: 'removed',
          reason: '',
          status: 'declined',
          decidedBy: context.actor.id,
          declineReason: editReason,
        },
        context,
      );
      yield* reflagNeighbours(entry, undefined);
      return yield* remove('timeEntries', entry);
    },
  }),

  clearTimeFlag: operation(timeEndpoints.clearFlag, {
    kind: 'timeEntries',
    permission: 'time:manage',
    label: 'Flag cleared',
    *run({ id, flag }, { now }) {
      const entry = yield* need('timeEntries', id);
      if (!flagsAt(entry, now).includes(flag)) return entry;
      return yield* update('timeEntries', entry, {
        flags: entry.flags.filter((other) => other !== flag),
        clearedFlags: [...entry.clearedFlags, flag],
      });
    },
  }),
};
