import { useMemo } from 'react';
import type { Loading } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { needsCover } from '@/domain/crew/absences';
import { type Gap, gapsIn, pastVisitsIn } from '@/domain/crew/cover';
import { useAsked } from '@/hooks/useAsked';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import { type Absence, crewEndpoints, type PastVisits } from '@contracts/crew';

/** The server knows the whole history. Without it, the visits on this device have to do. Undefined while asking. */
function usePastVisits({ memberId, from, to }: Absence): PastVisits[] | undefined {
  const { answer, state } = useAsked(crewEndpoints.pastVisits, { memberId, from, to });
  const jobs = useTable('jobs');
  return useMemo(
    () => answer?.items ?? (state === 'loading' ? undefined : pastVisitsIn([...jobs.values()])),
    [answer, state, jobs],
  );
}

/** The visits that this time off leaves open, each with who could take it. None until that is known. */
export function useGaps(absence: Absence): Loading & { gaps: Gap[] } {
  const today = useToday();
  const { timeZone } = useBusiness();
  const team = useRecords('members', { active: true }, { by: 'name' });
  const absences = useRecords('absences');
  const pastVisits = usePastVisits(absence);
  const theirs = useList('jobs', { from: absence.from, to: absence.to, assigneeId: absence.memberId });
  const visits = useMemo(
    () => theirs.records.filter((job) => needsCover(job, absence, today, timeZone)),
    [theirs.records, absence, today, timeZone],
  );

  // A night shift reaches beyond the days off, and a stand-in must be free for all of it.
  const days = visits.flatMap(({ start, end }) => [dayOf(start, timeZone), dayOf(end, timeZone)]).sort();
  const all = useList('jobs', { from: days[0] ?? absence.to, to: days.at(-1) ?? absence.to });
  const { state, retry } = theirs.state === 'ready' ? all : theirs;
  const jobs = all.records;
  const gaps = useMemo(
    () =>
      pastVisits && state !== 'loading' ? gapsIn(visits, { team, jobs, absences, pastVisits, timeZone }) : [],
    [state, visits, team, jobs, absences, pastVisits, timeZone],
  );
  return { gaps, state: pastVisits ? state : 'loading', retry };
}
