import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { Button, EmptyPanel, Screen, Text } from '@/components/ui';
import { addDays, clockTimeOf, startOfDay } from '@/domain/calendar/days';
import { LISTED_DAYS } from '@/domain/crew/notices';
import { greetingAt } from '@/domain/dashboard/today';
import { nextToStart } from '@/domain/jobs/agenda';
import { lengthInWords } from '@/domain/jobs/times';
import { sum } from '@/domain/money/amounts';
import { runQuery } from '@/domain/records/query';
import { firstName } from '@/domain/text/words';
import { runningBreak } from '@/domain/time/breaks';
import { minutesBetween, minutesSoFar } from '@/domain/time/wages';
import { useList } from '@/hooks/useFetched';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useMe, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { TimeEntry } from '@contracts/time';
import { ReminderOffer } from '../crew/ReminderControls';
import { MyTimeOff, NewsPill, NewsSummary } from '../crew/ScheduleNews';
import { useScheduleNews } from '../crew/useScheduleNews';
import { AccountButton } from '../frame/AccountButton';
import { EndBreakButton } from '../time/EndBreakButton';
import { ForgottenClockNotice } from '../time/ForgottenClockNotice';
import { useOpenEntry } from '../time/useOpenEntry';
import { DayHero } from './DayHero';
import { JobAgenda } from './JobAgenda';
import { JobCard } from './JobCard';
import { OnMyWay } from './OnMyWay';
import { useMyJobsToday } from './useMyJobsToday';
import { WorkButtons } from './WorkButtons';

function clockInWords(running?: TimeEntry): string {
  if (!running) return 'Not clocked in';
  if (runningBreak(running)) return 'On a break';
  return running.travel ? 'Travelling, on the clock' : 'On the clock';
}

function MyDay(): ReactNode {
  const me = useMe();
  const now = useNow();
  const format = useFormat();
  const running = useOpenEntry();
  const entries = useRecords('timeEntries', { memberId: me.id, day: useToday() });
  const greeting = greetingAt(clockTimeOf(now, useBusiness().timeZone));
  const worked = format.hours(sum(entries.map((entry) => minutesSoFar(entry, now))));
  return (
    <DayHero
      title={`${greeting}, ${firstName(me.name)}`}
      jobs={useMyJobsToday()}
      detail={
        <>
          <Text variant="labelFigure" ink="white">
            {worked}
          </Text>
          {` h worked today · ${clockInWords(running)}`}
        </>
      }
    />
  );
}

function NextJob({ job, mark }: { job: Job; mark: ReactNode }): ReactNode {
  const wait = minutesBetween(useNow(), job.start);
  const due = wait > 0 ? `Next · in ${lengthInWords(wait)}` : 'Next · due now';
  return (
    <JobCard
      job={job}
      under="day"
      next
      mark={mark}
      lead={job.status === 'scheduled' ? due : 'Now'}
      actions={
        <>
          <WorkButtons job={job} />
          <OnMyWay job={job} />
        </>
      }
    />
  );
}

export function MyJobs(): ReactNode {
  const { memberId } = useWorkspace();
  const { name, timeZone } = useBusiness();
  const today = useToday();
  const running = useOpenEntry();
  const news = useScheduleNews();

  const coming = useList('jobs', { from: today, to: addDays(today, LISTED_DAYS), assigneeId: memberId });
  // A job that was started and never completed stays in sight after its day.
  const unfinished = useRecords('jobs', {
    status: 'in_progress',
    assigneeIds: { has: memberId },
    end: { lte: startOfDay(today, timeZone) },
  });
  const jobs = useMemo(() => {
    const all = runQuery<'jobs'>([...unfinished, ...coming.records], { where: {}, order: { by: 'start' } });
    // What is done goes to the end of its day, so that the next job stays in sight.
    const done = ({ id, status }: Job): boolean => status === 'completed' && id !== running?.jobId;
    return [...all.filter((job) => !done(job)), ...all.filter(done)];
  }, [unfinished, coming.records, running?.jobId]);
  const next =
    jobs.find(({ id }) => id === running?.jobId) ??
    coming.records.find(({ status }) => status === 'in_progress') ??
    nextToStart(jobs, today, timeZone);

  function card(job: Job): ReactNode {
    const mark = news[job.id] && <NewsPill notice={news[job.id]} />;
    if (job === next) return <NextJob job={job} mark={mark} />;
    return (
      <JobCard
        job={job}
        under="day"
        mark={mark}
        actions={job.status === 'in_progress' && <WorkButtons job={job} quiet />}
      />
    );
  }

  return (
    <Screen title="My Jobs" subtitle={name} actions={<AccountButton />} fixed>
      <JobAgenda
        jobs={jobs}
        card={card}
        header={
          <>
            <MyDay />
            <ForgottenClockNotice />
            <EndBreakButton />
            <NewsSummary news={news} />
            <MyTimeOff />
            {jobs.length > 0 && <ReminderOffer />}
          </>
        }
        loading={coming}
        empty={
          <EmptyPanel
            icon="briefcase-outline"
            title="No jobs coming up"
            detail={`Jobs that you are given for the next ${LISTED_DAYS} days show here.`}
          >
            <Button
              kind="secondary"
              icon="calendar-outline"
              label="Open the calendar"
              onPress={() => router.navigate('/calendar')}
            />
          </EmptyPanel>
        }
      />
    </Screen>
  );
}
