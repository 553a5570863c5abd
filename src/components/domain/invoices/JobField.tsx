import type { ReactNode } from 'react';
import { type Option, SelectField } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import { JOB_STATUS } from '../statuses';
import { type InvoiceForm, lineFor } from './useInvoiceForm';

interface JobFieldProps {
  form: InvoiceForm;
  customerId: string;
  invoice?: Invoice;
  className: string;
}

/** The customer's jobs that no other invoice bills, the last completed first. */
export function JobField({ form, customerId, invoice, className }: JobFieldProps): ReactNode {
  const { timeZone } = useBusiness();
  const { relativeDay, money } = useFormat();
  const today = useToday();
  const entries = useTable('timeEntries');
  const free = useList('jobs', { customerId }).records.filter(
    ({ invoiceId }) => !invoiceId || invoiceId === invoice?.id,
  );
  const completed = free.filter(({ status }) => status === 'completed').reverse();
  const others = free.filter(({ status }) => status !== 'completed');

  const optionFor = ({ id, start, title, status, priceMinor, hourly }: Job): Option => ({
    value: id,
    label: relativeDay(dayOf(start, timeZone), today),
    detail: `${title} · ${JOB_STATUS[status].label} · ${money(priceMinor!)}${hourly ? ' an hour' : ''}`,
  });

  function fillIn(jobId: string): void {
    const job = free.find(({ id }) => id === jobId);
    const untouched = form.getValues('lines').every((line) => !line.description && !line.unitPriceMinor);
    if (job && untouched)
      form.setValue('lines', [lineFor(job, [...entries.values()])], { shouldDirty: true });
  }

  return (
    <SelectField
      form={form}
      name="jobId"
      label="Linked job"
      options={[{ value: '', label: 'No job' }, ...[...completed, ...others].map(optionFor)]}
      // The job may have been deleted since.
      placeholder={invoice?.visit ? relativeDay(invoice.visit.day, today) : undefined}
      onChosen={fillIn}
      className={className}
    />
  );
}
