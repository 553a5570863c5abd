import { randomUUID as newId } from 'node:crypto';
import { addDays } from '@/domain/calendar/days';

export function moves({ dice: { between, chance }, now, word, edit, any, idOf, withAny }) {
  function days() {
    const from = addDays(now().slice(0, 10), between(-1, 8));
    return { from, to: addDays(from, between(0, 6)) };
  }
  const someone = () => any('members', { active: true }).id;

  return {
    markAway: [2, () => ({ id: newId(), memberId: someone(), ...days() })],
    updateAbsence: [1, () => edit(any('absences'), chance(0.5) ? days() : { note: word('Away') })],
    deleteAbsence: [1, () => idOf('absences')],
    coverAbsence: [
      3,
      withAny('absences', {}, ({ memberId }) => ({
        visits: [
          {
            jobId: any('jobs', { assigneeIds: { has: memberId } }).id,
            standInId: chance(0.8) ? someone() : null,
          },
        ],
      })),
    ],
  };
}
