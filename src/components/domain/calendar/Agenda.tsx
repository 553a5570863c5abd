import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { Button } from '@/components/ui';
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

export function Agenda({ days, jobs, header, onAdd }: AgendaProps): ReactNode {
  const { timeZone } = useBusiness();
  const sections = days
    .map((day) => ({ key: day, data: jobsOn(day, jobs, timeZone) }))
    .filter(({ data }, index) => index === 0 || data.length > 0);
  return (
    <SectionList
      sections={sections}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderSectionHeader={({ section: { key: day, data } }) => (
        <DayHeading day={day} count={data.length}>
          {onAdd && data.length === 0 && (
            <Button kind="secondary" icon="add" label="Add a job" onPress={() => onAdd(day)} />
          )}
        </DayHeading>
      )}
      renderItem={({ item: job, section }) => (
        <View className="pb-2">
          <JobCard job={job} under={dayOf(job.start, timeZone) === section.key ? 'day' : undefined} />
        </View>
      )}
    />
  );
}
