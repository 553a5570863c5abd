import type { ReactNode } from 'react';
import { Button, type Loading, Notice } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import type { Overlap } from '@/domain/jobs/overlaps';
import { lengthInWords } from '@/domain/jobs/times';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';

const MOST_NAMED = 3;

/** Names one person and their other jobs at that time. Nothing if they have none. */
export function OverlapNotice({ name, overlaps }: { name: string; overlaps: Overlap[] }): ReactNode {
  const { shortDate, timeRange } = useFormat();
  const { timeZone } = useBusiness();
  const customers = useTable('customers');
  if (overlaps.length === 0) return null;

  const extent =
    overlaps.length > 1
      ? `${overlaps.length} overlaps`
      : `an overlap of ${lengthInWords(overlaps[0].minutes)}`;
  const named = overlaps.slice(0, MOST_NAMED).map(({ job: { title, customerId, start, end } }) => {
    const when = `${shortDate(dayOf(start, timeZone))}, ${timeRange(start, end)}`;
    return `${title} for ${customerName(customers.get(customerId))}, ${when}.`;
  });
  return (
    <Notice
      tone="amber"
      title={`${name} has ${extent}`}
      detail={`${named.join(' ')} You can still save this job.`}
    />
  );
}

/** Says so when the day's other jobs could not be fetched, since silence would read as "no overlap". */
export function UncheckedNotice({ of: { state, retry } }: { of: Loading }): ReactNode {
  if (state === 'offline') {
    return (
      <Notice tone="grey" icon="cloud-offline" title="Overlaps on this date cannot be checked offline" />
    );
  }
  return (
    state === 'failed' && (
      <Notice tone="grey" title="Overlaps on this date could not be checked">
        <Button kind="secondary" label="Retry" onPress={retry} />
      </Notice>
    )
  );
}
