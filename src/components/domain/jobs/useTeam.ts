import { useRecords } from '@/hooks/useRecords';
import type { Member } from '@contracts/members';

/** Who can be given a job, by name. Someone who has left the team is listed only if already `chosen`. */
export const useTeam = (chosen: string[]): Member[] =>
  useRecords('members', {}, { by: 'name' }).filter(({ id, active }) => active || chosen.includes(id));
