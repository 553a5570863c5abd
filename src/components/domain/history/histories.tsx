/** Each kind's history, headed by what the device knows of the record. */
import type { ReactNode } from 'react';
import { customerName } from '@/domain/customers/names';
import { invoiceNumber } from '@/domain/invoices/view';
import { useRecord } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import { HistoryScreen } from './HistoryScreen';

export function JobHistory({ id }: { id: string }): ReactNode {
  const job = useRecord('jobs', id).record;
  const customers = useTable('customers');
  const subtitle = job && `${customerName(customers.get(job.customerId))} · ${job.title}`;
  return <HistoryScreen kind="jobs" id={id} subtitle={subtitle} back={`/jobs/${id}`} />;
}

export function InvoiceHistory({ id }: { id: string }): ReactNode {
  const invoice = useRecord('invoices', id).record;
  const customers = useTable('customers');
  const subtitle =
    invoice && `${invoiceNumber(invoice)} · ${customerName(customers.get(invoice.customerId))}`;
  return <HistoryScreen kind="invoices" id={id} subtitle={subtitle} back={`/invoices/${id}`} />;
}

export function EntryHistory({ id }: { id: string }): ReactNode {
  const format = useFormat();
  const members = useTable('members');
  const claims = useTable('timeClaims');
  // A removed entry leaves a claim with its id.
  const worked = useRecord('timeEntries', id).record ?? claims.get(id);
  const subtitle = worked && `${members.get(worked.memberId)?.name} · ${format.date(worked.day)}`;
  return <HistoryScreen kind="timeEntries" id={id} subtitle={subtitle} back="/timesheets" />;
}
