import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { LoadNotice, Screen } from '@/components/ui';
import { dueDateFor, taxRateFor } from '@/domain/billing/terms';
import { useList, useRecord } from '@/hooks/useFetched';
import { useOccasion } from '@/hooks/useRecords';
import type { InvoiceLine } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import { DraftEditor } from './DraftEditor';
import { BLANK_LINE, lineFor } from './useInvoiceForm';

interface NewInvoiceProps {
  customerId?: string;
  jobId?: string;
  line?: InvoiceLine;
  lineLoading?: boolean;
}

/** The form reads its first values once, so it opens when the customer's terms and the line are known. */
export function NewInvoice({
  customerId = '',
  jobId = '',
  line = BLANK_LINE,
  lineLoading,
}: NewInvoiceProps): ReactNode {
  const occasion = useOccasion();
  const { record: customer, ...loading } = useRecord('customers', customerId);
  const [open, setOpen] = useState(false);
  if (!open && !lineLoading && loading.state !== 'loading') setOpen(true);
  if (!open) {
    return (
      <Screen title="New invoice" back="/invoices">
        <LoadNotice of={{ ...loading, state: 'loading' }} />
      </Screen>
    );
  }
  const terms = { taxRate: taxRateFor(customer, occasion.business), dueDate: dueDateFor(customer, occasion) };
  return <DraftEditor initial={{ customerId, jobId, lines: [line], ...terms, notes: '' }} />;
}

export function NewJobInvoice({ job }: { job: Job }): ReactNode {
  const entries = useList('timeEntries', { jobId: job.id });
  // Read once, since saving this very form bills the job too.
  const [billedBy] = useState(job.invoiceId);
  if (billedBy) return <Redirect href={`/invoices/${billedBy}`} />;
  return (
    <NewInvoice
      customerId={job.customerId}
      jobId={job.id}
      line={lineFor(job, entries.records)}
      lineLoading={job.hourly && entries.state === 'loading'}
    />
  );
}
