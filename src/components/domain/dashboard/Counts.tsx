import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Metric, MetricGrid } from '@/components/ui';
import { UNPAID } from '@/domain/invoices/status';
import { sum } from '@/domain/money/amounts';
import { totalsOf } from '@/domain/time/wages';
import { useRecords } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import { useNewRequestCount } from '../frame/useNewRequests';

interface CountsProps {
  today: Day;
  /** Today's. */
  jobs: Job[];
  /** This week's. */
  entries: TimeEntry[];
}

export function Counts({ today, jobs, entries }: CountsProps): ReactNode {
  const format = useFormat();
  const newRequests = useNewRequestCount();
  const unpaid = useRecords('invoices', { status: { in: UNPAID } });
  return (
    <MetricGrid>
      <Metric
        label="New requests"
        icon="mail-unread-outline"
        value={format.number(newRequests)}
        onPress={() => router.navigate('/requests')}
      />
      <Metric
        label="Jobs today"
        icon="briefcase-outline"
        value={format.number(jobs.filter(({ status }) => status !== 'cancelled').length)}
        onPress={() => router.navigate(`/jobs?day=${today}`)}
      />
      <Metric
        label="Unpaid invoices"
        icon="receipt-outline"
        figure
        value={format.money(sum(unpaid.map(({ balanceMinor }) => balanceMinor)))}
        onPress={() => router.navigate('/invoices?status=unpaid')}
      />
      <Metric
        label="Hours this week"
        icon="time-outline"
        figure
        value={format.hours(totalsOf(entries).minutes)}
        onPress={() => router.navigate('/timesheets')}
      />
    </MetricGrid>
  );
}
