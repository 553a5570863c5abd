import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Button, View } from '@/components/ui';
import { jobsIn, spanOfDay } from '@/domain/schedule/periods';
import { useBusiness } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { DayHeading } from './DayHeading';
import { JobTile, TileWords } from './JobTile';

const MOST_SHOWN = 6;

interface WeekListProps {
  days: Day[];
  selected: Day;
  jobs: Job[];
  onChoose(day: Day): void;
}

/** The week on a phone. The chosen day is scrolled to and shown whole; of a busy other day, its first jobs. */
export function WeekList({ days, selected, jobs, onChoose }: WeekListProps): ReactNode {
  const { timeZone } = useBusiness();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const chosen = useRef<View>(null);
  useEffect(() => {
    chosen.current?.measureLayout(content.current!, (_, y) =>
      scroller.current?.scrollTo({ y, animated: false }),
    );
  }, [selected]);

  function drawDay(day: Day): ReactNode {
    const span = spanOfDay(day, timeZone);
    const all = jobsIn(span, jobs);
    const shown = day === selected ? all : all.slice(0, MOST_SHOWN);
    return (
      <View key={day} ref={day === selected ? chosen : undefined} collapsable={false}>
        <DayHeading day={day} count={all.length} />
        <View className="flex-row flex-wrap gap-2">
          {shown.map((job) => (
            <JobTile key={job.id} job={job} className="grow basis-2/5 p-1">
              <TileWords job={job} day={span} namesCrew />
            </JobTile>
          ))}
        </View>
        {shown.length < all.length && (
          <Button
            kind="plain"
            icon="chevron-down"
            label={`Show ${all.length - shown.length} more`}
            onPress={() => onChoose(day)}
          />
        )}
      </View>
    );
  }

  return (
    <ScrollView ref={scroller}>
      <View ref={content} collapsable={false} className="gap-1">
        {days.map(drawDay)}
      </View>
    </ScrollView>
  );
}
