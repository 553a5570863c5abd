import type { Member } from '@contracts/members';
import type { Context } from '../records/operation';
import { find, insert, type Steps, update } from '../records/steps';

/** Someone who has proved that an email address is theirs. */
export interface Person {
  userId: string;
  email: string;
}

/** Takes over the record that has this email, with its jobs and hours. Someone who was removed returns as staff. */
export function* joinTeam({ userId, email }: Person, name: string, { newId }: Context): Steps<Member> {
  const known = yield* find('members', { email }, { order: { by: 'createdAt', descending: true } });
  const member = known.find(({ active }) => active) ?? known[0];
  if (!member) {
    return yield* insert('members', newId(), {
      userId,
      email,
      name,
      role: 'staff',
      active: true,
      hourlyWageMinor: 0,
    });
  }
  return yield* update('members', member, {
    userId,
    name,
    active: true,
    role: member.active ? member.role : 'staff',
  });
}
