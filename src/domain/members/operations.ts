import { memberEndpoints } from '@contracts/members';
import { fieldRefusal } from '@contracts/refusal';
import { operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { exists, insert, need, type Steps, update } from '../records/steps';
import { keepAnAdmin, takeOffTeam } from './leaving';
import { recordWage } from './wageRates';

function* refuseTakenEmail(email: string | null | undefined, id: string): Steps<void> {
  if (email && (yield* exists('members', { email, active: true, id: { not: id } }))) {
    throw fieldRefusal('email', 'Someone on the team already has this email.', 'already_exists');
  }
}

export const memberOperations = {
  createMember: operation(memberEndpoints.create, {
    kind: 'members',
    permission: 'team:manage',
    label: 'New team member',
    *run({ id, name, email = null, role = 'staff', hourlyWageMinor = 0 }, context) {
      const memberId = id ?? context.newId();
      yield* refuseTakenEmail(email, memberId);
      const member = yield* insert('members', memberId, {
        name,
        email,
        role,
        hourlyWageMinor,
        userId: null,
        active: true,
      });
      yield* recordWage(member, 0, context);
      return member;
    },
  }),

  updateMember: operation(memberEndpoints.update, {
    kind: 'members',
    permission: 'team:manage',
    label: 'Team member changed',
    *run({ id, was, ...fields }, context) {
      const before = yield* need('members', id);
      refuseConflict('members', before, { was, ...fields }, context);
      if (fields.role === 'staff') yield* keepAnAdmin(before);
      if (before.userId && fields.email !== undefined && fields.email !== before.email) {
        throw fieldRefusal(
          'email',
          `${before.name} signs in with this email, so it stays.`,
          'already_member',
        );
      }
      yield* refuseTakenEmail(fields.email, id);
      const member = yield* update('members', before, fields);
      yield* recordWage(member, before.hourlyWageMinor ?? 0, context);
      return member;
    },
  }),

  removeMember: operation(memberEndpoints.remove, {
    kind: 'members',
    permission: 'team:manage',
    label: 'Team member removed',
    *run({ id }, context) {
      const member = yield* need('members', id);
      if (!member.active) return null;
      yield* keepAnAdmin(member);
      yield* takeOffTeam(member, context);
      return null;
    },
  }),
};
