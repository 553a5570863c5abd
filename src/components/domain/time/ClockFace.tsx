import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hero, HeroProgress, Pill, type Status, Text } from '@/components/ui';
import { minutesBetween, minutesSoFar, wageFor } from '@/domain/time/wages';
import { useNow, useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { TimeEntry } from '@contracts/time';
import { Timer } from './Timer';
import { RUNNING } from './wording';

const STOPPED: Status = { label: 'Clocked out', icon: 'stop-circle', tone: 'grey' };
const TRAVELLING: Status = { ...RUNNING, label: 'Paid travel', icon: 'car' };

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

export function ClockFace({ running, job }: { running?: TimeEntry; job?: Job }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const since = ({ day, clockIn }: TimeEntry): string =>
    `Clocked in ${day === today ? '' : `on ${format.day(day)} `}at ${format.time(clockIn)}`;

  return (
    <Hero>
      <View className="items-center gap-1 pt-1.5">
        <Pill {...(running ? (running.travel ? TRAVELLING : RUNNING) : STOPPED)} />
        <Timer since={running?.clockIn} variant="timer" ink="white" allowFontScaling={false} />
        <Text ink="white" className="text-center">
          {running ? since(running) : 'The clock works without a signal, too.'}
        </Text>
      </View>
      {running && <SoFar running={running} job={job} />}
    </Hero>
  );
}
