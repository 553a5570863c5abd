import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type Loading, LoadNotice, LongList, Section, View } from '@/components/ui';
import { type JobDay, jobsByDay } from '@/domain/jobs/agenda';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { dayInFull } from './wording';

interface JobAgendaProps {
  jobs: Job[];
  /** The day at the top, if not the earliest. Those before it go to the end. */
  first?: Day;
  card(job: Job): ReactNode;
  /** Scrolls away above the jobs. */
  header: ReactNode;
  empty: ReactElement;
  loading: Loading;
}

function DayHeading({ day, jobs }: JobDay): ReactNode {
  return <Section title={dayInFull(day, useToday(), useFormat())} aside={plural(jobs.length, 'job')} />;
}

/** Job cards under a heading for each day. Only what is in view is drawn. */
export function JobAgenda({ jobs, first, card, header, empty, loading }: JobAgendaProps): ReactNode {
  const { timeZone } = useBusiness();
  const items = useMemo(
    () => jobsByDay(jobs, timeZone, first).flatMap((day) => [{ ...day, id: day.day }, ...day.jobs]),
    [jobs, first, timeZone],
  );
  return (
    <LongList
      items={items}
      itemHeight={110}
      above={280}
      ListHeaderComponent={<View className="gap-2.5 pb-1.5">{header}</View>}
      ListEmptyComponent={loading.state === 'ready' ? <View className="pt-1">{empty}</View> : null}
      ListFooterComponent={
        <View className="pb-4">
          <LoadNotice of={loading} />
        </View>
      }
      draw={(item) => (
        <View className="pb-2.5">{'jobs' in item ? <DayHeading {...item} /> : card(item)}</View>
      )}
    />
  );
}
