import type { ReactNode } from 'react';
import { Hero, HeroProgress, Pill, type Status, Text, View } from '@/components/ui';
import { addMs, MINUTE_MS } from '@/domain/calendar/days';
import { isStillPaid, runningBreak } from '@/domain/time/breaks';
import { minutesBetween, minutesSoFar, unpaidMinutes, wageFor } from '@/domain/time/wages';
import { useNow, useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { TimeEntry } from '@contracts/time';
import { Timer } from './Timer';
import { RUNNING } from './wording';

const STOPPED: Status = { label: 'Clocked out', icon: 'stop-circle', tone: 'grey' };
const TRAVELLING: Status = { ...RUNNING, label: 'Paid travel', icon: 'car' };
const ON_BREAK: Status = { label: 'On a break', icon: 'cafe', tone: 'blue' };

function SoFar({ running, job }: { running: TimeEntry; job?: Job }): ReactNode {
  const format = useFormat();
  const minutes = minutesSoFar(running, useNow());
  const booked = job && minutesBetween(job.start, job.end);
  const pay = (
    <Text variant="small" ink="white" className="text-center">
      <Text variant="labelFigure" ink="white">
        {format.money(wageFor(minutes, running.wageRateMinor))}
      </Text>{' '}
      so far
    </Text>
  );
  if (!booked) return pay;
  return (
    <>
      <HeroProgress fraction={minutes / booked} label="Booked time used" />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" ink="white">
          {format.number(minutes)} of {format.number(booked)} min booked
        </Text>
        {pay}
      </View>
    </>
  );
}

function Caption({ running }: { running: TimeEntry }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const { day, clockIn, paidBreakMinutes } = running;
  const onBreak = runningBreak(running);
  if (onBreak) {
    return isStillPaid(running, onBreak, now)
      ? `Paid if you are back by ${format.time(addMs(onBreak.start, paidBreakMinutes * MINUTE_MS))}`
      : `Unpaid break since ${format.time(onBreak.start)}`;
  }
  const unpaid = unpaidMinutes(running, now);
  if (unpaid > 0) return `Since ${format.time(clockIn)}, less ${format.number(unpaid)} min on break`;
  return `Clocked in ${day === today ? '' : `on ${format.day(day)} `}at ${format.time(clockIn)}`;
}

function statusOf(running?: TimeEntry): Status {
  if (!running) return STOPPED;
  if (runningBreak(running)) return ON_BREAK;
  return running.travel ? TRAVELLING : RUNNING;
}

export function ClockFace({ running, job }: { running?: TimeEntry; job?: Job }): ReactNode {
  return (
    <Hero>
      <View className="items-center gap-1 pt-1.5">
        <Pill {...statusOf(running)} />
        <Timer running={running} variant="timer" ink="white" allowFontScaling={false} />
        <Text ink="white" className="text-center">
          {running ? <Caption running={running} /> : 'The clock works without a signal, too.'}
        </Text>
      </View>
      {running && <SoFar running={running} job={job} />}
    </Hero>
  );
}
