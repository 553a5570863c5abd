import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { awayDuring, daysAway } from '@/domain/crew/absences';
import type { Span } from '@/domain/schedule/periods';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Absence } from '@contracts/crew';

/** Everyone's time off that a job at this time would run into. */
export function useAway(span: Span | undefined): Absence[] {
  const { timeZone } = useBusiness();
  const absences = useRecords('absences');
  return span ? awayDuring(span, absences, timeZone) : [];
}

/** Warns of each of a job's crew who is away at its time. */
export function AwayNotices({ span, memberIds }: { span: Span | undefined; memberIds: string[] }): ReactNode {
  const format = useFormat();
  const members = useTable('members');
  return useAway(span)
    .filter(({ memberId }) => memberIds.includes(memberId))
    .map((absence) => (
      <Notice
        key={absence.id}
        tone="amber"
        title={`${members.get(absence.memberId)?.name} is away`}
        detail={`${daysAway(absence, format)}. You can still save this job.`}
      />
    ));
}
