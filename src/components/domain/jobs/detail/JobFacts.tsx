import type { ReactNode } from 'react';
import { Fact, Pill, RowCard, Text, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { lengthInWords } from '@/domain/jobs/times';
import { minutesBetween } from '@/domain/time/wages';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { Job } from '@contracts/jobs';
import { AddressFact, PhoneFact } from '../../ContactFacts';
import { UnsentPill } from '../../outbox/Unsent';
import { JOB_STATUS } from '../../statuses';
import { dayInFull } from '../wording';

/** When, where and what: all that the crew needs on the doorstep. */
export function JobFacts({ job, customer }: { job: Job; customer?: Customer }): ReactNode {
  const { id, title, start, end, status, address, serviceType } = job;
  const format = useFormat();
  const today = useToday();
  const day = dayOf(start, useBusiness().timeZone);
  return (
    <RowCard>
      <View className="gap-1 py-3">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="strong" className="grow">
            {dayInFull(day, today, format)}
          </Text>
          <Pill {...JOB_STATUS[status]} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="value">{format.timeRange(start, end)}</Text>
          <Text ink="muted" className="grow">
            {lengthInWords(minutesBetween(start, end))}
          </Text>
          <UnsentPill id={id} />
        </View>
      </View>
      {address ? <AddressFact address={address} /> : null}
      {customer?.phone ? <PhoneFact phone={customer.phone} label="Customer’s phone" /> : null}
      {serviceType && serviceType !== title ? <Fact label="Service" value={serviceType} /> : null}
    </RowCard>
  );
}
