import { useMemo } from 'react';
import { needsCover } from '@/domain/crew/absences';
import { useToday } from '@/hooks/useNow';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import type { Absence } from '@contracts/crew';
import type { Job } from '@contracts/jobs';

/** The visits on this device that are still assigned to someone who is away, soonest first. */
export function useUncovered(): { job: Job; absence: Absence }[] {
  const occasion = useOccasion();
  const jobs = useTable('jobs');
  const absences = useRecords('absences', { to: { gte: useToday() } });
  return useMemo(
    () =>
      absences
        .flatMap((absence) =>
          [...jobs.values()]
            .filter((job) => needsCover(job, absence, occasion))
            .map((job) => ({ job, absence })),
        )
        .sort((a, b) => Date.parse(a.job.start) - Date.parse(b.job.start)),
    [absences, jobs, occasion],
  );
}
