import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { Button, Notice, Screen } from '@/components/ui';
import { addDays } from '@/domain/calendar/days';
import { isOpen } from '@/domain/jobs/status';
import { useList, useRecord } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { useMyJobsToday } from '../jobs/useMyJobsToday';
import { ClockControls } from './ClockControls';
import { ClockFace } from './ClockFace';
import { ForgottenClockNotice } from './ForgottenClockNotice';
import { TodaysEntries } from './TodaysEntries';
import { useOpenEntry } from './useOpenEntry';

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
      <ForgottenClockNotice />
      <ClockControls jobs={jobs} next={next} />
      {kept.length > 0 && (
        <Notice
          tone="amber"
          icon="hourglass"
          title="Some of your time waits for the office"
          detail={kept[0].reason}
        >
          <Button kind="secondary" label="See it in My Hours" onPress={() => router.navigate('/hours')} />
        </Notice>
      )}
      <TodaysEntries />
    </Screen>
  );
}
