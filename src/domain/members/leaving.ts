/** Leaving a team: by being removed, or by deleting one's account. */
import type { Member } from '@contracts/members';
import { refusal } from '@contracts/refusal';
import { inviteCodeFrom } from '../business/codes';
import type { Context } from '../records/operation';
import type { Where } from '../records/query';
import { exists, need, type Steps, update } from '../records/steps';

/** An admin who was added by name and never joined could not run the business, so does not count. */
export const adminsBeside = ({ id }: Member): Where<'members'> => ({
  role: 'admin',
  active: true,
  userId: { not: null },
  id: { not: id },
});

export function* keepAnAdmin(leaving: Member, advice = 'Make someone else an admin first.'): Steps<void> {
  if (leaving.role === 'admin' && !(yield* exists('members', adminsBeside(leaving)))) {
    throw refusal('last_admin', `A business needs an admin. ${advice}`);
  }
}

/** They know the invite code, so it is replaced. */
export function* takeOffTeam(member: Member, { business, newId }: Context): Steps<Member> {
  yield* update('businesses', business, { inviteCode: inviteCodeFrom(newId()) });
  return yield* update('members', member, { active: false });
}

export function* requireFreeToLeave(member: Member): Steps<void> {
  yield* keepAnAdmin(member, 'First make someone else an admin, or delete the business.');
  if (yield* exists('timeEntries', { memberId: member.id, clockOut: null })) {
    throw refusal('already_clocked_in', 'You are clocked in. Clock out first, so that those hours are paid.');
  }
}

/** The record stays, since hours and pay belong to it, but nothing leads from it to the person any more. */
export function* leaveForGood(id: string, context: Context): Steps<void> {
  let member = yield* need('members', id);
  if (member.active) {
    yield* requireFreeToLeave(member);
    member = yield* takeOffTeam(member, context);
  }
  yield* update('members', member, { userId: null, email: null });
}
