import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadNotice, Row, RowCard, Section, Text } from '@/components/ui';
import { isOpen } from '@/domain/jobs/status';
import { useRecord } from '@/hooks/useFetched';
import { useFormat } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { Job } from '@contracts/jobs';
import { InvoiceRow } from '../../invoices/InvoiceRow';

export const createInvoiceFor = ({ id }: Job): void => router.push(`/invoices/new?jobId=${id}`);

/** What only the office sees: the price, the invoice, the customer's record and the request that it came from. */
export function JobBilling({ job, customer }: { job: Job; customer?: Customer }): ReactNode {
  const { money } = useFormat();
  const { record: invoice, ...loading } = useRecord('invoices', job.invoiceId);
  // A completed job has this button in its footer.
  const billable = customer && !job.invoiceId && job.status !== 'completed';
  return (
    <Section title="Customer and billing">
      <RowCard>
        <Row
          title="Price"
          end={
            job.priceMinor ? (
              <Text variant="figure">{money(job.priceMinor)}</Text>
            ) : (
              <Text ink="muted">Not set</Text>
            )
          }
        />
        {invoice && <InvoiceRow invoice={invoice} />}
        {billable && (
          <Row
            title="Create invoice"
            detail={isOpen(job) ? 'To bill it in advance' : 'To charge a cancellation fee'}
            onPress={() => createInvoiceFor(job)}
          />
        )}
        {customer && (
          <Row
            title={customer.name}
            detail="Contact details and history"
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )}
        {job.requestId ? (
          <Row
            title="Booking request"
            detail="What they asked for"
            onPress={() => router.push(`/requests/${job.requestId}`)}
          />
        ) : null}
      </RowCard>
      <LoadNotice of={loading} />
    </Section>
  );
}
