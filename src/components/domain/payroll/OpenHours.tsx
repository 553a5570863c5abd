import type { ReactNode } from 'react';
import { lateFor } from '@/domain/payroll/lines';
import { needsReview } from '@/domain/time/flags';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { PayPeriod } from '@contracts/payroll';
import type { TimeEntry } from '@contracts/time';
import { ReviewQueue } from '../time/ReviewQueue';

/** What could still change a period's pay. None of it stops an approval. */
export function OpenHours({ period, entries }: { period: PayPeriod; entries: TimeEntry[] }): ReactNode {
  const over = period.to < useToday();
  const late = useRecords('timeEntries', lateFor(period));
  const claims = useRecords('timeClaims', { status: 'waiting', day: { lte: period.to } }, { by: 'clockIn' });
  const doubtful = [...late, ...entries].filter((entry) => needsReview(entry) || (over && !entry.clockOut));
  const items = [...claims, ...doubtful];
  return (
    items.length > 0 && (
      <ReviewQueue title="Before you approve" aside={`${items.length} to review`} items={items} />
    )
  );
}
