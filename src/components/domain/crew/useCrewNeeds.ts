import { unopenedToday } from '@/domain/crew/notices';
import { customerName } from '@/domain/customers/names';
import { firstName, plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Matter } from '../dashboard/useNeeds';
import { useUncovered } from './useUncovered';

/** For "Needs you": who has not opened a change to their day, and the visits of people who are away. */
export function useCrewNeeds(): Record<'unopened' | 'uncovered', Matter[]> {
  const format = useFormat();
  const today = useToday();
  const members = useTable('members');
  const customers = useTable('customers');
  const jobs = useTable('jobs');
  // Someone who has not joined has no app to open.
  const joined = useRecords('members', { active: true, userId: { not: null } }, { by: 'name' });
  const notices = unopenedToday(useRecords('scheduleNotices', { opened: false }), useOccasion());

  return {
    unopened: joined.flatMap(({ id, name }) => {
      const theirs = notices.filter(({ memberId }) => memberId === id);
      if (theirs.length === 0) return [];
      const changed = theirs.flatMap(({ jobId }) => jobs.get(jobId) ?? []);
      const names = changed.map(({ customerId }) => customerName(customers.get(customerId)));
      return {
        id,
        name,
        href: changed.length === 1 ? `/jobs/${changed[0].id}` : '/calendar',
        detail: () => [plural(theirs.length, 'change'), ...names].join(' · '),
      };
    }),
    uncovered: useUncovered().map(({ job, absence }) => ({
      id: job.id + absence.id,
      name: customerName(customers.get(job.customerId)),
      href: `/time-off/${absence.id}`,
      detail: () =>
        `${format.moment(job.start, today)} · ${firstName(members.get(absence.memberId)?.name ?? '')} is away`,
    })),
  };
}
