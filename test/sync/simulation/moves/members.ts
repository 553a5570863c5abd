import { randomUUID as newId } from 'node:crypto';

export function moves({ dice: { between }, word, edit, any, idOf }) {
  return {
    createMember: [1, () => ({ id: newId(), name: word('Temp'), hourlyWageMinor: 1500 })],
    updateMember: [
      1,
      () => edit(any('members', { active: true }), { hourlyWageMinor: between(15, 30) * 100 }),
    ],
    removeMember: [2, () => idOf('members', { userId: null, active: true })],
  };
}
