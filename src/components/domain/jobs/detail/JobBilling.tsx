import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { LoadNotice, Row, RowCard, Section, Text, TickBox, View } from '@/components/ui';
import { lineAmount } from '@/domain/invoices/totals';
import { billableLine } from '@/domain/jobs/billable';
import { isOpen } from '@/domain/jobs/status';
import { patchBetween } from '@/domain/records/patch';
import { useAction } from '@/hooks/useAction';
import { useList, useRecord } from '@/hooks/useFetched';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { Job } from '@contracts/jobs';
import { InvoiceRow } from '../../invoices/InvoiceRow';
import { priceInWords } from '../../services/wording';
import { FeeSheet } from './FeeSheet';

export const createInvoiceFor = ({ id }: Job): void => router.push(`/invoices/new?jobId=${id}`);

function Amount({ words }: { words: string }): ReactNode {
  return words ? <Text variant="figure">{words}</Text> : <Text ink="muted">Not set</Text>;
}

function HourlyTotal({ job }: { job: Job }): ReactNode {
  const { money } = useFormat();
  const line = billableLine(job, useList('timeEntries', { jobId: job.id }).records);
  return <Row title="Comes to" detail={line.description} end={<Amount words={money(lineAmount(line))} />} />;
}

/** What only the office sees: the price, the invoice, the customer's record and the request that it came from. */
export function JobBilling({ job, customer }: { job: Job; customer?: Customer }): ReactNode {
  const { id, unbillable = false, cancellationFeeMinor: fee = 0 } = job;
  const format = useFormat();
  const { change } = useWorkspace();
  const [settingFee, setSettingFee] = useState(false);
  const waive = useAction((waived: boolean) =>
    change('updateJob', { id, ...patchBetween(job, { unbillable: waived }) }),
  );
  const cancelled = job.status === 'cancelled';
  const { record: invoice, ...loading } = useRecord('invoices', job.invoiceId);
  // A completed job has this button in its footer.
  const billable = customer && !job.invoiceId && !unbillable && job.status !== 'completed';
  return (
    <Section title="Customer and billing">
      <RowCard>
        <Row title="Price" end={<Amount words={priceInWords(job, format)} />} />
        {job.hourly && job.status === 'completed' && <HourlyTotal job={job} />}
        {cancelled && (fee > 0 || !job.invoiceId) && (
          <Row
            title="Cancellation fee"
            detail={job.invoiceId ? null : 'Billed with the other unbilled visits'}
            end={fee > 0 ? <Amount words={format.money(fee)} /> : undefined}
            onPress={job.invoiceId ? undefined : () => setSettingFee(true)}
          />
        )}
        {!job.invoiceId && (!cancelled || unbillable) && (
          <View className="py-1.5">
            <TickBox label="Don’t bill" hint="For a free re-clean, say" value={unbillable} set={waive.run} />
          </View>
        )}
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
      {settingFee && <FeeSheet job={job} onClose={() => setSettingFee(false)} />}
    </Section>
  );
}
