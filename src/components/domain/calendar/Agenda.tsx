import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { Button, Section } from '@/components/ui';
import { jobsIn, type Span, spanOfDay } from '@/domain/schedule/periods';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { JobCard } from '../jobs/JobCard';
import { JobTile, TileWords } from './JobTile';

/** A day's heading, with all its jobs, or one row of them. */
interface Line {
  type: 'heading' | 'jobs';
  day: Day;
  span: Span;
  jobs: Job[];
}

interface AgendaProps {
  days: Day[];
  jobs: Job[];
  /** Small tiles, two to a row, in place of cards. */
  tiled?: boolean;
  /** The day to scroll to. */
  focus?: Day;
  /** Scrolls away above the days. */
  header?: ReactElement;
  /** Offered on a day without jobs. */
  onAdd?(day: Day): void;
}

/** Jobs listed under their days. Only what is in view is drawn. */
export function Agenda({ days, jobs, tiled, focus, header, onAdd }: AgendaProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useBusiness();
  const list = useRef<FlashListRef<Line>>(null);

  const perRow = tiled ? 2 : 1;
  const lines = days.flatMap((day): Line[] => {
    const span = spanOfDay(day, timeZone);
    const found = jobsIn(span, jobs);
    const rows = Array.from({ length: Math.ceil(found.length / perRow) }, (_, row) =>
      found.slice(row * perRow, (row + 1) * perRow),
    );
    return [
      { type: 'heading', day, span, jobs: found },
      ...rows.map((row): Line => ({ type: 'jobs', day, span, jobs: row })),
    ];
  });

  function showFocus(): void {
    if (focus) void list.current?.scrollToIndex({ index: lines.findIndex(({ day }) => day === focus) });
  }
  const onFocusChange = useEffectEvent(showFocus);
  useEffect(() => onFocusChange(), [focus]);

  function drawLine({ type, day, span, jobs: found }: Line): ReactNode {
    if (type === 'heading') {
      return (
        <Section
          title={day === today ? `Today, ${format.day(day)}` : format.day(day)}
          aside={found.length > 0 ? plural(found.length, 'job') : 'No jobs'}
        >
          {onAdd && found.length === 0 && (
            <Button kind="secondary" icon="add" label="Add a job" onPress={() => onAdd(day)} />
          )}
        </Section>
      );
    }
    if (!tiled) return <JobCard job={found[0]} under={found[0].start < span.start ? undefined : 'day'} />;
    return (
      <View className="flex-row gap-2">
        {found.map((job) => (
          <JobTile key={job.id} job={job} className="flex-1 p-1">
            <TileWords job={job} day={span} namesCrew />
          </JobTile>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={({ type, day, jobs: found }) => (type === 'heading' ? day : day + found[0].id)}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={showFocus}
      ListHeaderComponent={header}
      renderItem={({ item }) => <View className="pb-2">{drawLine(item)}</View>}
    />
  );
}
