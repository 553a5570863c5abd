import { useMemo } from 'react';
import { needsCover } from '@/domain/crew/absences';
import { useToday } from '@/hooks/useNow';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { Absence } from '@contracts/crew';
import type { Job } from '@contracts/jobs';

/** The visits on this device that are still assigned to someone who is away, soonest first. */
export function useUncovered(): { job: Job; absence: Absence }[] {
  const today = useToday();
  const { timeZone } = useBusiness();
  const jobs = useTable('jobs');
  const absences = useRecords('absences', { to: { gte: today } });
  return useMemo(
    () =>
      absences
        .flatMap((absence) =>
          [...jobs.values()]
            .filter((job) => needsCover(job, absence, today, timeZone))
            .map((job) => ({ job, absence })),
        )
        .sort((a, b) => Date.parse(a.job.start) - Date.parse(b.job.start)),
    [absences, jobs, today, timeZone],
  );
}
