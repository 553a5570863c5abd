import type { ReactElement, ReactNode } from 'react';
import { Button, LongList, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { jobsOn } from '@/domain/schedule/periods';
import { useBusiness } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { JobCard } from '../jobs/JobCard';
import { DayHeading } from './DayHeading';

interface AgendaProps {
  /** The first is always listed, and the others if they have jobs. */
  days: Day[];
  jobs: Job[];
  /** Scrolls away above the days. */
  header?: ReactElement;
  /** Offered on a day without jobs. */
  onAdd?(day: Day): void;
}

/** A job on a day, or without one the day's heading. */
interface Line {
  id: string;
  day: Day;
  count: number;
  job?: Job;
}

export function Agenda({ days, jobs, header, onAdd }: AgendaProps): ReactNode {
  const { timeZone } = useBusiness();
  const lines = days.flatMap((day, index): Line[] => {
    const ofDay = jobsOn(day, jobs, timeZone);
    const heading = { id: day, day, count: ofDay.length };
    return index > 0 && ofDay.length === 0
      ? []
      : [heading, ...ofDay.map((job) => ({ ...heading, id: day + job.id, job }))];
  });
  return (
    <LongList
      items={lines}
      itemHeight={110}
      above={header ? 480 : 120}
      ListHeaderComponent={header}
      draw={({ day, count, job }) =>
        job ? (
          <View className="pb-2">
            <JobCard job={job} under={dayOf(job.start, timeZone) === day ? 'day' : undefined} />
          </View>
        ) : (
          <DayHeading day={day} count={count}>
            {onAdd && count === 0 && (
              <Button kind="secondary" icon="add" label="Add a job" onPress={() => onAdd(day)} />
            )}
          </DayHeading>
        )
      }
    />
  );
}
