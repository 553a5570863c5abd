/** A member proposes times, and an admin approves or declines those and the ones that the clock has kept. */
import { fieldRefusal, type Refusal, refusal } from '@contracts/refusal';
import { type TimeClaim, timeEndpoints, type TimeEntry, type Worked } from '@contracts/time';
import { needOwnJob } from '../jobs/operations';
import { refuseLocked } from '../payroll/lock';
import { operation } from '../records/operation';
import { get, given, need, notFound, type Steps, update } from '../records/steps';
import { insertClaim, workedIn } from './claims';
import { addEntry, checkBreaks, checkTimes, correctEntry } from './corrections';

const noClockOut = (): Refusal => fieldRefusal('clockOut', 'Enter the time at which the work ended.');

function* needWaiting(id: string): Steps<TimeClaim> {
  const claim = yield* need('timeClaims', id);
  if (claim.status !== 'waiting') {
    throw refusal('wrong_status', `These times have been ${claim.status} already.`);
  }
  return claim;
}

/** A claim that was made while the entry ran says nothing about its end, or about the breaks since. */
function withTheRest(worked: Worked, entry: TimeEntry, { createdAt }: TimeClaim): Worked {
  if (worked.clockOut) return worked;
  const claimed = worked.breaks.filter(({ end }) => end);
  const since = entry.breaks.filter(
    ({ start, end }) => (!end || end > createdAt) && !claimed.some((taken) => taken.start === start),
  );
  return { ...worked, clockOut: entry.clockOut, breaks: [...claimed, ...since] };
}

export const approvalOperations = {
  proposeTimes: operation(timeEndpoints.propose, {
    kind: 'timeClaims',
    permission: 'time:clock',
    label: 'Times proposed',
    *run({ id, entryId, reason, ...input }, context) {
      const entry = entryId ? yield* get('timeEntries', entryId) : undefined;
      if (entryId && entry?.memberId !== context.actor.id) throw notFound('timeEntries');
      if (input.jobId && input.jobId !== entry?.jobId) yield* needOwnJob(input.jobId, context.actor);

      const worked = workedIn({
        jobId: null,
        travel: false,
        clockOut: null,
        breaks: [],
        ...entry,
        ...given(input),
      });
      if (!entry && !worked.clockOut) throw noClockOut();
      checkTimes(worked);
      checkBreaks(worked, entry);
      return yield* insertClaim(
        id ?? context.newId(),
        { ...worked, entryId: entryId ?? null, source: 'proposed', reason },
        context,
      );
    },
  }),

  approveTimeClaim: operation(timeEndpoints.approve, {
    kind: 'timeClaims',
    permission: 'time:manage',
    label: 'Times approved',
    *run({ id, newEntryId, ...input }, context) {
      const claim = yield* needWaiting(id);
      if (input.jobId && input.jobId !== claim.jobId) yield* need('jobs', input.jobId, 'jobId');
      const { memberId, entryId, reason } = claim;
      const worked = workedIn({ ...claim, ...given(input) });
      checkBreaks(worked, claim);

      let entry = entryId ? yield* get('timeEntries', entryId) : undefined;
      if (entry) {
        const { day } = entry;
        entry = yield* correctEntry(entry, withTheRest(worked, entry, claim), reason, context);
        // Other times on a locked day become an adjustment, but an entry that left it would be paid twice.
        if (entry.day !== day) refuseLocked(context.business, day);
      } else {
        const { clockOut } = worked;
        if (!clockOut) throw noClockOut();
        entry = yield* addEntry(
          { ...worked, clockOut, id: newEntryId, memberId, editReason: reason },
          context,
        );
      }
      return yield* update('timeClaims', claim, {
        status: 'approved',
        decidedBy: context.actor.id,
        entryId: entry.id,
      });
    },
  }),

  declineTimeClaim: operation(timeEndpoints.decline, {
    kind: 'timeClaims',
    permission: 'time:manage',
    label: 'Times declined',
    *run({ id, reason }, { actor }) {
      const decision = { status: 'declined', decidedBy: actor.id, declineReason: reason } as const;
      return yield* update('timeClaims', yield* needWaiting(id), decision);
    },
  }),
};
