import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Button, Notice, Row, RowCard, Screen, Section, Text } from '@/components/ui';
import { addDays } from '@/domain/calendar/days';
import { isOpen } from '@/domain/jobs/status';
import { sum } from '@/domain/money/amounts';
import { minutesSoFar } from '@/domain/time/wages';
import { useList, useRecord } from '@/hooks/useFetched';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { useMyJobsToday } from '../jobs/useMyJobsToday';
import { UnsentPill } from '../outbox/Unsent';
import { ClockControls } from './ClockControls';
import { ClockFace } from './ClockFace';
import { useTaskName } from './tasks';
import { useOpenEntry } from './useOpenEntry';
import { timesOf } from './wording';

function TodaysEntries(): ReactNode {
  const format = useFormat();
  const now = useNow();
  const nameOf = useTaskName();
  const mine = { memberId: useWorkspace().memberId, day: useToday() };
  const entries = useRecords('timeEntries', mine, { by: 'clockIn', descending: true });
  if (entries.length === 0) return null;

  const minutes = entries.map((entry) => minutesSoFar(entry, now));
  return (
    <Section title="Today" aside={`${format.number(sum(minutes))} min worked`}>
      <RowCard>
        {entries.map((entry, index) => (
          <Row
            key={entry.id}
            icon={!entry.clockOut ? 'stopwatch-outline' : entry.travel ? 'car-outline' : 'briefcase-outline'}
            tone={entry.clockOut ? 'blue' : 'amber'}
            title={nameOf(entry)}
            detail={timesOf(entry, format)}
            end={
              <View className="items-end gap-1">
                <Text variant="figure">{format.number(minutes[index])} min</Text>
                <UnsentPill id={entry.id} />
              </View>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function TimeClock(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const running = useOpenEntry();
  const current = useRecord('jobs', running?.jobId).record;

  const assigneeId = useWorkspace().memberId;
  const kept = useRecords('timeClaims', { memberId: assigneeId, source: 'clock', status: 'waiting' });
  const todays = useMyJobsToday();
  const nearby = useList('jobs', { assigneeId, from: addDays(today, -1), to: addDays(today, 6) }).records;
  const jobs = useMemo(
    () => [...new Set([...todays, ...nearby])].filter(({ status }) => status !== 'cancelled'),
    [todays, nearby],
  );
  const next = todays.find((job) => job.id !== running?.jobId && isOpen(job));

  return (
    <Screen title="Clock" subtitle={format.day(today)}>
      <ClockFace running={running} job={current} />
      {running?.flags.includes('long') && (
        <Notice tone="amber" title="Forgot to clock out?" detail="This has been running for over 16 hours.">
          <Button
            kind="secondary"
            label="Propose the right times"
            onPress={() => router.push(`/propose-times?entryId=${running.id}`)}
          />
        </Notice>
      )}
      <ClockControls jobs={jobs} next={next} />
      {kept.length > 0 && (
        <Notice
          tone="amber"
          icon="hourglass"
          title="Some of your time waits for an admin"
          detail={kept[0].reason}
        >
          <Button kind="secondary" label="See it in My Hours" onPress={() => router.navigate('/hours')} />
        </Notice>
      )}
      <TodaysEntries />
    </Screen>
  );
}
