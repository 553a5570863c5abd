/** Clocking in and out, and breaks. Worked time never vanishes: what cannot become an entry is kept as a claim. */
import { type Refusal, refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { type TimeClaim, timeEndpoints, type TimeEntry, type Worked } from '@contracts/time';
import { may } from '../access/roles';
import { wageRateAt } from '../members/wageRates';
import { type MemberContext, operation } from '../records/operation';
import { alreadyExists, find, get, notFound, type Steps, update } from '../records/steps';
import { formatFor } from '../text/format';
import { withBreakEnded, withBreakStarted } from './breaks';
import { insertClaim, workedIn } from './claims';
import { insertEntry, updateEntry } from './entries';
import { checkDeviceTime } from './flags';
import { minuteOf } from './wages';

function* keepClockIn(id: string, worked: Worked, open: TimeEntry, context: MemberContext): Steps<Refusal> {
  if (id !== open.id && !(yield* get('timeClaims', id))) {
    if (yield* get('timeEntries', id)) throw alreadyExists('timeEntries');
    const reason = 'Clocked in while another entry was running.';
    yield* insertClaim(id, { ...worked, source: 'clock', reason }, context);
  }
  const since = formatFor(context.business).time(open.clockIn);
  return refusal('already_clocked_in', `You are already clocked in, since ${since}.`, { kept: true });
}

const notRunning = (): Refusal =>
  refusal('already_clocked_out', 'This entry is not running.', { kept: true });

function* keepClockOut(known: TimeEntry | TimeClaim, at: Instant, context: MemberContext): Steps<Refusal> {
  const isClaim = 'source' in known;
  if (isClaim && known.status === 'waiting' && !known.clockOut) {
    yield* update('timeClaims', known, { clockOut: at });
  } else if (!known.clockOut || minuteOf(known.clockOut) !== minuteOf(at)) {
    const entryId = isClaim ? known.entryId : known.id;
    const reason = `Clocked out after the entry had been ${entryId ? 'closed' : 'removed'}.`;
    yield* insertClaim(
      context.newId(),
      { ...workedIn(known), clockOut: at, entryId, source: 'clock', reason },
      context,
    );
  }
  return notRunning();
}

/** The actor's entry, or the claim that stands for one which was refused or removed. */
function* needOwn(id: string, { actor }: MemberContext): Steps<TimeEntry | TimeClaim> {
  const known = (yield* get('timeEntries', id)) ?? (yield* get('timeClaims', id));
  if (known?.memberId !== actor.id) throw notFound('timeEntries');
  return known;
}

interface Tap {
  id: string;
  at?: Instant;
}

function* clockOut(tap: Tap, context: MemberContext): Steps<TimeEntry | Refusal> {
  const { id, at = context.now } = tap;
  const known = yield* needOwn(id, context);
  if ('source' in known || known.clockOut) return yield* keepClockOut(known, at, context);
  return yield* updateEntry(known, { clockOut: at }, checkDeviceTime(at, context.now), context);
}

function* noteBreak(
  tap: Tap,
  change: typeof withBreakStarted,
  context: MemberContext,
): Steps<TimeEntry | Refusal> {
  const { id, at = context.now } = tap;
  const known = yield* needOwn(id, context);
  const breaks = change(known.breaks, at);
  if (!('source' in known))
    return yield* updateEntry(known, { breaks }, checkDeviceTime(at, context.now), context);
  yield* update('timeClaims', known, { breaks });
  return notRunning();
}

export const clockOperations = {
  clockIn: operation(timeEndpoints.clockIn, {
    kind: 'timeEntries',
    permission: 'time:clock',
    label: 'Clocked in',
    clock: true,
    *run(input, context) {
      const { actor, now, newId } = context;
      const { id = newId(), at = now, travel = false } = input;
      const job = input.jobId ? yield* get('jobs', input.jobId) : undefined;
      const jobId = job && (job.assigneeIds.includes(actor.id) || may(actor, 'jobs:manage')) ? job.id : null;
      const worked = { jobId, travel, clockIn: at, clockOut: null, breaks: [] };

      // If that entry has ended already, its clock-out is kept as a claim and this one begins all the same.
      if (input.previousId) yield* clockOut({ id: input.previousId, at }, context);
      const [open] = yield* find('timeEntries', { memberId: actor.id, clockOut: null });
      if (open) return yield* keepClockIn(id, worked, open, context);
      return yield* insertEntry(
        { ...worked, id, memberId: actor.id, wageRateMinor: yield* wageRateAt(actor.id, at) },
        { ...checkDeviceTime(at, now), job_missing: Boolean(input.jobId) && !jobId },
        context,
      );
    },
  }),

  clockOut: operation(timeEndpoints.clockOut, {
    kind: 'timeEntries',
    permission: 'time:clock',
    label: 'Clocked out',
    clock: true,
    run: clockOut,
  }),

  startBreak: operation(timeEndpoints.startBreak, {
    kind: 'timeEntries',
    permission: 'time:clock',
    label: 'Break started',
    clock: true,
    run: (tap, context) => noteBreak(tap, withBreakStarted, context),
  }),

  endBreak: operation(timeEndpoints.endBreak, {
    kind: 'timeEntries',
    permission: 'time:clock',
    label: 'Break ended',
    clock: true,
    run: (tap, context) => noteBreak(tap, withBreakEnded, context),
  }),
};
