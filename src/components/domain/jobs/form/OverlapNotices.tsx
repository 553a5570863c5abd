import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { type Booking, overlapsOf } from '@/domain/jobs/overlaps';
import { lengthInWords } from '@/domain/jobs/times';
import { useList } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useCrew } from '../CrewLine';

const MOST_NAMED = 3;

/** Names each of the crew who has another job at that time, and the job. Days that the device lacks are fetched. */
export function OverlapNotices({ booking }: { booking: Booking }): ReactNode {
  const format = useFormat();
  const { timeZone } = useBusiness();
  const customers = useTable('customers');
  const crew = useCrew(booking);
  const others = useList('jobs', { from: dayOf(booking.start, timeZone), to: dayOf(booking.end, timeZone) });
  const overlaps = overlapsOf(booking, others.records);

  const inWords = ({ title, customerId, start, end }: Job): string =>
    `${title} for ${customerName(customers.get(customerId))}, ${format.shortDate(dayOf(start, timeZone))}, ${format.timeRange(start, end)}.`;

  return (
    <>
      {crew.map(({ id, name }) => {
        const theirs = overlaps.filter(({ memberId }) => memberId === id);
        if (theirs.length === 0) return null;
        const extent =
          theirs.length > 1
            ? `${theirs.length} overlaps`
            : `an overlap of ${lengthInWords(theirs[0].minutes)}`;
        const named = theirs.slice(0, MOST_NAMED).map(({ job }) => inWords(job));
        return (
          <Notice
            key={id}
            tone="amber"
            title={`${name} has ${extent}`}
            detail={[...named, 'You can still save this job.'].join(' ')}
          />
        );
      })}
      {others.state === 'offline' && (
        <Notice
          tone="grey"
          icon="cloud-offline"
          title="Overlaps on this date cannot be checked while you are offline"
        />
      )}
      {others.state === 'failed' && (
        <Notice tone="grey" title="Overlaps on this date could not be checked">
          <Button kind="secondary" label="Retry" onPress={others.retry} />
        </Notice>
      )}
    </>
  );
}
