import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { dueDateFor } from '@/domain/billing/terms';
import { useOccasion } from '@/hooks/useRecords';
import type { Job } from '@contracts/jobs';
import { DraftEditor } from './DraftEditor';
import { BLANK_LINE, lineFor } from './useInvoiceForm';

export function NewInvoice({ job, customerId = '' }: { job?: Job; customerId?: string }): ReactNode {
  const occasion = useOccasion();
  // Read once, since saving this very form bills the job too.
  const [billedBy] = useState(job?.invoiceId);
  if (billedBy) return <Redirect href={`/invoices/${billedBy}`} />;
  return (
    <DraftEditor
      initial={{
        customerId: job?.customerId ?? customerId,
        jobId: job?.id ?? '',
        lines: [job ? lineFor(job) : BLANK_LINE],
        taxRate: occasion.business.defaultTaxRate!,
        dueDate: dueDateFor(undefined, occasion),
        notes: '',
      }}
    />
  );
}
