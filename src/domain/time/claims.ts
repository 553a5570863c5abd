import type { TimeClaim, Worked } from '@contracts/time';
import { dayOf } from '../calendar/days';
import type { MemberContext } from '../records/operation';
import { type Fields, insert, type Steps } from '../records/steps';

export const workedIn = ({ jobId, travel, clockIn, clockOut, breaks }: Worked): Worked => ({
  jobId,
  travel,
  clockIn,
  clockOut,
  breaks,
});

/** By default it is the actor's own, and waits for an admin. */
export const insertClaim = (
  id: string,
  claim: Worked & Pick<TimeClaim, 'source' | 'reason'> & Partial<Fields<'timeClaims'>>,
  { actor, business }: MemberContext,
): Steps<TimeClaim> =>
  insert('timeClaims', id, {
    memberId: actor.id,
    entryId: null,
    status: 'waiting',
    decidedBy: null,
    declineReason: null,
    ...claim,
    day: dayOf(claim.clockIn, business.timeZone),
  });
