import { type ReactNode, useState } from 'react';
import { LoadNotice, Row, RowCard, Section, Segments } from '@/components/ui';
import { LongCard } from '@/components/ui/LongCard';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { type FiltersOf, KINDS, type RecordOf } from '@contracts/kinds';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { PaymentRow } from '../payments/PaymentRow';
import { JobRow, RequestRow } from './HistoryRows';

const TABS = { requests: 'Requests', jobs: 'Jobs', invoices: 'Invoices', payments: 'Payments' };
type Tab = keyof typeof TABS;

const ROWS: { [K in Tab]: (record: RecordOf<K>) => ReactNode } = {
  requests: (request) => <RequestRow key={request.id} request={request} />,
  jobs: (job) => <JobRow key={job.id} job={job} />,
  invoices: (invoice) => <InvoiceRow key={invoice.id} invoice={invoice} />,
  payments: (payment) => <PaymentRow key={payment.id} payment={payment} />,
};

const WHEN_EMPTY: Record<Tab, string> = {
  requests: 'A booking request shows here once you accept it.',
  jobs: 'Schedule the first with New job.',
  invoices: 'Write the first with New invoice.',
  payments: 'A payment shows here once an invoice is paid.',
};

function History<K extends Tab>({
  customerId,
  tab,
  children,
}: {
  customerId: string;
  tab: K;
  children: ReactNode;
}): ReactNode {
  const { records, ...loading } = useList(tab, { customerId } as FiltersOf<K>);
  // Jobs are listed as they happen, and the rest newest first.
  const newestFirst = tab === 'jobs' ? [...records].reverse() : records;
  const whole = loading.state === 'ready';

  return (
    <Section title="History" aside={whole ? plural(records.length, KINDS[tab].noun) : undefined}>
      {children}
      {records.length > 0 && <LongCard key={tab} items={newestFirst} row={ROWS[tab]} atFirst={8} />}
      {records.length === 0 && whole && (
        <RowCard>
          <Row icon="file-tray-outline" tone="grey" title={`No ${tab} yet`} detail={WHEN_EMPTY[tab]} />
        </RowCard>
      )}

      <LoadNotice of={loading} />
    </Section>
  );
}

export function CustomerHistory({ customerId }: { customerId: string }): ReactNode {
  const [tab, setTab] = useState<Tab>('jobs');
  return (
    <History customerId={customerId} tab={tab}>
      <Segments<Tab> options={TABS} value={tab} onChange={setTab} />
    </History>
  );
}
