import type { ReactNode } from 'react';
import { Notice, Pill, type Status } from '@/components/ui';
import { addDays, dayOf } from '@/domain/calendar/days';
import { daysAway } from '@/domain/crew/absences';
import { LISTED_DAYS, touches } from '@/domain/crew/notices';
import { spanOf } from '@/domain/schedule/periods';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import type { ScheduleNotice } from '@contracts/crew';
import type { News } from './useScheduleNews';

const MOST_NAMED = 4;
const TIME_OFF_DAYS_AHEAD = 7;

/** On a job's card: how it has changed. A cancelled one has its status to say so. */
export function NewsPill({ notice: { seen, latest } }: { notice: ScheduleNotice }): ReactNode {
  const format = useFormat();
  const { timeZone } = useBusiness();
  const pill = (label: string, icon: Status['icon']): ReactNode => (
    <Pill label={label} icon={icon} tone="amber" />
  );

  if (!latest) return null;
  if (!seen) return pill('New', 'sparkles');
  if (seen.start !== latest.start) {
    const day = dayOf(seen.start, timeZone);
    const was = day === dayOf(latest.start, timeZone) ? format.time(seen.start) : format.day(day);
    return pill(`Moved from ${was}`, 'swap-horizontal');
  }
  return seen.site === latest.site
    ? pill(`Was until ${format.time(seen.end)}`, 'swap-horizontal')
    : pill('New address', 'location');
}

/** Above the list: how much has changed, and when the visits were that have gone from it. */
export function NewsSummary({ news }: { news: News }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const jobs = useTable('jobs');
  const listed = spanOf({ from: today, to: addDays(today, LISTED_DAYS) }, useBusiness().timeZone);
  const notices = Object.values(news).filter(({ seen, latest }) => touches(listed, seen, latest));
  if (notices.length === 0) return null;

  function wordFor({ jobId, seen, latest }: ScheduleNotice): string {
    if (latest) return seen ? 'moved' : 'new';
    return jobs.get(jobId)?.status === 'cancelled' ? 'cancelled' : 'taken off';
  }
  const counts = ['new', 'moved', 'cancelled', 'taken off'].flatMap((word) => {
    const count = notices.filter((notice) => wordFor(notice) === word).length;
    return count > 0 ? `${count}\u00A0${word}` : [];
  });
  const gone = notices.flatMap(({ seen, latest }) => (touches(listed, latest) ? [] : seen!.start)).sort();
  const named = gone.slice(0, MOST_NAMED).map((start) => format.moment(start, today));
  if (gone.length > MOST_NAMED) named.push(`${gone.length - MOST_NAMED} more`);

  return (
    <Notice
      tone="amber"
      icon="sparkles"
      title={`Since you last looked: ${counts.join(', ')}`}
      detail={gone.length > 0 ? `No longer on: ${named.join(' · ')}` : undefined}
    />
  );
}

/** The member's own time off, once it is near. The calendar has the rest. */
export function MyTimeOff(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { memberId } = useWorkspace();
  const { records } = useList('absences', { memberId, from: today, to: addDays(today, TIME_OFF_DAYS_AHEAD) });
  if (records.length === 0) return null;
  const days = records.map((absence) => daysAway(absence, format)).join(' · ');
  return <Notice tone="grey" icon="airplane" title="Your time off" detail={days} />;
}
