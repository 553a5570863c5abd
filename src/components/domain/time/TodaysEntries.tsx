import type { ReactNode } from 'react';
import { Row, RowCard, Section, Text, View } from '@/components/ui';
import { sum } from '@/domain/money/amounts';
import { type Stretch, stretchesOf } from '@/domain/time/breaks';
import { minutesBetween, minutesSoFar } from '@/domain/time/wages';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import type { TimeEntry } from '@contracts/time';
import { UnsentPill } from '../outbox/Unsent';
import { useTaskName } from './tasks';

const BREAK_TITLES = { paid_break: 'Break, paid', unpaid_break: 'Break, unpaid' };

function StretchRow({
  entry,
  stretch: { type, start, end },
}: {
  entry: TimeEntry;
  stretch: Stretch;
}): ReactNode {
  const format = useFormat();
  const now = useNow();
  const nameOf = useTaskName();
  const working = type === 'work';
  const workIcon = !end ? 'stopwatch-outline' : entry.travel ? 'car-outline' : 'briefcase-outline';
  return (
    <Row
      icon={working ? workIcon : 'cafe-outline'}
      tone={!end ? 'amber' : working ? 'blue' : 'grey'}
      title={working ? nameOf(entry) : BREAK_TITLES[type]}
      detail={end ? format.timeRange(start, end) : `From ${format.time(start)}`}
      end={
        <View className="items-end gap-1">
          <Text variant="figure" ink={type === 'unpaid_break' ? 'muted' : 'ink'}>
            {format.number(minutesBetween(start, end ?? now))} min
          </Text>
          {end === entry.clockOut && <UnsentPill id={entry.id} />}
        </View>
      }
    />
  );
}

export function TodaysEntries(): ReactNode {
  const format = useFormat();
  const now = useNow();
  const mine = { memberId: useWorkspace().memberId, day: useToday() };
  const entries = useRecords('timeEntries', mine, { by: 'clockIn', descending: true });
  if (entries.length === 0) return null;

  const minutes = sum(entries.map((entry) => minutesSoFar(entry, now)));
  return (
    <Section title="Today" aside={`${format.number(minutes)} min worked`}>
      <RowCard>
        {entries.flatMap((entry) =>
          stretchesOf(entry, now)
            .map((stretch, index) => (
              <StretchRow key={`${entry.id} ${index}`} entry={entry} stretch={stretch} />
            ))
            .reverse(),
        )}
      </RowCard>
    </Section>
  );
}
