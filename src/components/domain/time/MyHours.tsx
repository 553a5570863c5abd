import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import {
  Button,
  EmptyPanel,
  LoadNotice,
  Metric,
  MetricGrid,
  PeriodSwitch,
  Pill,
  Row,
  RowCard,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { weekOf } from '@/domain/calendar/days';
import { totalsOf } from '@/domain/time/wages';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useMe } from '@/hooks/useSession';
import type { TimeClaim, TimeEntry } from '@contracts/time';
import { ClaimSummary } from './ClaimSummary';
import { EditTrail } from './EditTrail';
import { PaySum } from './PaySum';
import { periodName, stepped } from './periods';
import { useTaskName } from './tasks';
import { TimesLine } from './TimesLine';
import { flagStatus, RUNNING, shortDay } from './wording';

const correct = ({ id }: TimeEntry): void => router.push(`/propose-times?entryId=${id}`);

function FinishedEntry({ entry, title }: { entry: TimeEntry; title: string }): ReactNode {
  const format = useFormat();
  return (
    <Pressable role="button" onPress={() => correct(entry)} className="gap-1.5 py-3 active:opacity-60">
      <View>
        <View className="flex-row justify-between gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <Text variant="figure">{format.hours(entry.minutes)} h</Text>
        </View>
        <TimesLine worked={entry} statuses={entry.flags.map(flagStatus)} />
      </View>
      <PaySum {...entry} />
      <EditTrail entry={entry} />
    </Pressable>
  );
}

function Claims({ title, claims }: { title: string; claims: TimeClaim[] }): ReactNode {
  if (claims.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {claims.map((claim) => (
          <ClaimSummary key={claim.id} claim={claim} />
        ))}
      </RowCard>
    </Section>
  );
}

export function MyHours(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const nameOf = useTaskName();
  const { id: memberId, hourlyWageMinor } = useMe();
  const [weeksAway, setWeeksAway] = useState(0);
  const week = stepped(weekOf(today, useBusiness().weekStartsOn), 'week', weeksAway);

  const entries = useList('timeEntries', { memberId, ...week });
  const declined = useList('timeClaims', { memberId, status: 'declined', ...week }).records;
  const waiting = useRecords('timeClaims', { memberId, status: 'waiting' }, { by: 'clockIn' });
  // Entries are named after their jobs, which an older week has to fetch.
  useList('jobs', { assigneeId: memberId, ...week });

  const running = entries.records.find(({ clockOut }) => !clockOut);
  const finished = entries.records.filter(({ clockOut }) => clockOut);
  const { minutes, wageMinor } = totalsOf(finished);
  const titleOf = (entry: TimeEntry): string => `${shortDay(entry.day, format)} · ${nameOf(entry)}`;

  return (
    <Screen
      title="My Hours"
      subtitle={
        hourlyWageMinor ? `Your wage is ${format.money(hourlyWageMinor)} an hour` : 'Your wage is not set yet'
      }
    >
      <PeriodSwitch
        title={format.dayRange(week)}
        detail={periodName(week, 'week', today)}
        unit="week"
        onStep={(direction) => setWeeksAway(weeksAway + direction)}
      />
      <MetricGrid>
        <Metric figure label="Hours" icon="time-outline" value={format.hours(minutes)} />
        <Metric
          figure
          label="Pay before tax"
          icon="wallet-outline"
          ink="green"
          value={format.money(wageMinor)}
        />
      </MetricGrid>
      <LoadNotice of={entries} />
      {running && (
        <RowCard>
          <Row
            title={titleOf(running)}
            detail="Counted when you clock out"
            end={<Pill {...RUNNING} />}
            onPress={() => correct(running)}
          />
        </RowCard>
      )}
      <Claims title="Waiting for an admin" claims={waiting} />
      {finished.length > 0 && (
        <Section title="Finished entries" aside={`${format.number(minutes)} min`}>
          <RowCard>
            {finished.map((entry) => (
              <FinishedEntry key={entry.id} entry={entry} title={titleOf(entry)} />
            ))}
          </RowCard>
          <Text variant="small" ink="grey" className="px-0.5">
            Is an entry wrong? Open it to propose the right times.
          </Text>
        </Section>
      )}
      {entries.records.length === 0 && entries.state === 'ready' && (
        <EmptyPanel
          icon="wallet-outline"
          title="No hours in this week"
          detail="Clock in when you start work, and your hours and pay show here."
        />
      )}
      <Claims title="Not counted" claims={declined} />
      <Button
        kind="secondary"
        icon="add"
        label="Add hours you forgot"
        onPress={() => router.push('/propose-times')}
      />
    </Screen>
  );
}
