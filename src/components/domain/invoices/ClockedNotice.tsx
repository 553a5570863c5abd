import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, LoadNotice, Notice } from '@/components/ui';
import { hoursSnag } from '@/domain/billing/proposals';
import { useList } from '@/hooks/useFetched';
import type { Job } from '@contracts/jobs';
import { SNAGS } from '../billing/snags';
import { type InvoiceForm, lineFor } from './useInvoiceForm';

/** For a job that is priced by the hour: says when the clock is not to be trusted, or differs from the first line. */
export function ClockedNotice({ form, job }: { form: InvoiceForm; job: Job }): ReactNode {
  const entries = useList('timeEntries', { jobId: job.id });
  const billed = useWatch({ control: form.control, name: 'lines.0.qty' });
  const line = lineFor(job, entries.records);
  const snag = hoursSnag(entries.records);
  const bill = (): void =>
    form.setValue('lines', [line, ...form.getValues('lines').slice(1)], { shouldDirty: true });

  if (entries.state !== 'ready') return <LoadNotice of={entries} />;
  if (snag) return <Notice tone="amber" title={SNAGS[snag].label} detail={SNAGS[snag].remedy} />;
  if (billed === line.qty) return null;
  return (
    <Notice tone="blue" icon="time" title="This job is priced by the hour" detail={line.description}>
      <Button kind="secondary" label="Use as first line" onPress={bill} />
    </Notice>
  );
}
