import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Icon, type IconName, Pill, Text, View } from '@/components/ui';
import { isUnbilled } from '@/domain/billing/unbilled';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { useToday } from '@/hooks/useNow';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { useFormat, useMay } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { UnsentPill } from '../outbox/Unsent';
import { useCrewNotes } from '../places/useCrewNotes';
import { priceInWords } from '../services/wording';
import { JOB_STATUS } from '../statuses';
import { CrewLine } from './CrewLine';

interface JobCardProps {
  job: Job;
  /** The heading that the card stands under, which it then does not repeat. */
  under?: 'day' | 'status';
  /** It is the next thing to do. */
  next?: boolean;
  /** A few words over a larger name: "Next · in 18 min". */
  lead?: string;
  /** A pill that says how it has changed. */
  mark?: ReactNode;
  actions?: ReactNode;
}

function Line({ icon, children }: { icon: IconName; children: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} ink="grey" size="small" />
      <Text variant="small" ink="grey" className="shrink">
        {children}
      </Text>
    </View>
  );
}

export function JobCard({ job, under, next, lead, mark, actions }: JobCardProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const occasion = useOccasion();
  const { timeZone } = occasion.business;
  const day = dayOf(job.start, timeZone);
  // Lists show it under today, which is not the day on which it began.
  const carriedOver = day < today && dayOf(job.end, timeZone) >= today;
  const showsCrew = useMay('jobs:manage') || job.assigneeIds.length > 1;
  const customer = useTable('customers').get(job.customerId);
  const crewNotes = useCrewNotes(job);
  const inColumn = under === 'status';

  const when = [
    (under !== 'day' || carriedOver) && format.relativeDay(day, today),
    format.timeRange(job.start, job.end),
    !inColumn && job.title,
  ];
  const name = (
    <Text variant={lead ? 'heading' : 'strong'} numberOfLines={2} className="shrink">
      {customerName(customer)}
    </Text>
  );
  const price = job.priceMinor ? (
    <Text variant="labelFigure" className="shrink-0">
      {priceInWords(job, format)}
    </Text>
  ) : null;

  return (
    <Card look={next ? 'next' : 'plain'} onPress={() => router.push(`/jobs/${job.id}`)} actions={actions}>
      <View className="gap-1">
        <View className="flex-row items-start justify-between gap-2">
          {lead ? (
            <Text variant="overline" ink="blue" className="shrink self-center">
              {lead}
            </Text>
          ) : (
            name
          )}
          {inColumn ? price : <Pill {...JOB_STATUS[job.status]} />}
        </View>
        {lead ? name : null}
        {mark ? <View className="flex-row">{mark}</View> : null}
        {inColumn && (
          <Text variant="small" numberOfLines={2}>
            {job.title}
          </Text>
        )}
        <Line icon="time-outline">{when.filter(Boolean).join(' · ')}</Line>
        {job.address ? <Line icon="home-outline">{job.address}</Line> : null}
        {lead && crewNotes ? <Line icon="key-outline">Has access notes</Line> : null}
        {isUnbilled(job, customer, occasion) && <Line icon="receipt-outline">Not invoiced yet</Line>}
        <View className="flex-row items-center gap-2">
          {showsCrew && <CrewLine job={job} />}
          <UnsentPill id={job.id} />
          {!inColumn && price}
        </View>
      </View>
    </Card>
  );
}
