import { may } from '@/domain/access/roles';
import { visitsAtHand } from '@/domain/places/crewNotes';
import { matcher } from '@/domain/records/query';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { useMe } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';

/** The notes of a job's place. A cleaner's device stops showing them after the visit's day, even offline. */
export function useCrewNotes(job: Job): string | undefined {
  const actor = useMe();
  const occasion = useOccasion();
  const notes = useTable('places').get(job.placeId ?? '')?.crewNotes;
  if (!notes) return undefined;
  return may(actor, 'customers:manage') || matcher(visitsAtHand({ ...occasion, actor }))(job)
    ? notes
    : undefined;
}
