import { fold } from '@/domain/text/search';
import { useRecords } from '@/hooks/useRecords';
import type { Member } from '@contracts/members';

/** Who can be given a job, by name. Someone who has left the team is listed only if already `chosen`. */
export const useTeam = (chosen: string[]): Member[] =>
  useRecords('members')
    .filter(({ id, active }) => active || chosen.includes(id))
    .sort((a, b) => (fold(a.name) < fold(b.name) ? -1 : 1));
