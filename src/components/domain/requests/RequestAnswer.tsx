/** What became of a request that has been answered. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, Button, LoadNotice, Notice, Row, RowCard, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import type { BookingRequest } from '@contracts/requests';
import { JOB_STATUS } from '../statuses';

export function AcceptedAs({ request }: { request: BookingRequest }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { record: job, ...loading } = useRecord('jobs', request.jobId);
  const { record: customer } = useRecord('customers', request.customerId);
  return (
    <Section title="Job and customer">
      <LoadNotice of={loading} />
      {!job && loading.state === 'ready' && <Notice tone="grey" title="Its job has been deleted" />}
      {(job ?? customer) && (
        <RowCard>
          {job && (
            <Row
              icon="briefcase-outline"
              title={job.title}
              detail={`${JOB_STATUS[job.status].label} · ${format.moment(job.start, today)}`}
              onPress={() => router.push(`/jobs/${job.id}`)}
            />
          )}
          {customer && (
            <Row
              lead={<Avatar name={customer.name} />}
              title={customer.name}
              detail="Customer"
              onPress={() => router.push(`/customers/${customer.id}`)}
            />
          )}
        </RowCard>
      )}
    </Section>
  );
}

export function DeclinedNotice({ request: { id, declineReason } }: { request: BookingRequest }): ReactNode {
  const { change } = useWorkspace();
  const reopen = useAction(() => change('reopenRequest', { id }));
  return (
    <Notice
      tone="grey"
      title={declineReason ? 'Why it was declined' : 'No reason was given'}
      detail={declineReason ?? undefined}
    >
      <Button kind="secondary" label="Reopen" busy={reopen.busy} onPress={reopen.run} />
    </Notice>
  );
}
