import { type ReactNode, useState } from 'react';
import { Button, LoadNotice, Row, RowCard, Section, Segments } from '@/components/ui';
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

/** A weekly customer has hundreds of each after a few years, so they are drawn a few at a time. */
const AT_A_TIME = 20;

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
  const [drawn, setDrawn] = useState(AT_A_TIME);
  // Jobs are listed as they happen, and the rest newest first.
  const newestFirst = tab === 'jobs' ? [...records].reverse() : records;
  const whole = loading.state === 'ready';

  return (
    <Section title="History" aside={whole ? plural(records.length, KINDS[tab].noun) : undefined}>
      {children}
      {records.length > 0 && <RowCard>{newestFirst.slice(0, drawn).map(ROWS[tab])}</RowCard>}
      {records.length === 0 && whole && (
        <RowCard>
          <Row icon="file-tray-outline" tone="grey" title={`No ${tab} yet`} detail={WHEN_EMPTY[tab]} />
        </RowCard>
      )}
      {records.length > drawn && (
        <Button kind="plain" label={`Show older ${tab}`} onPress={() => setDrawn(drawn * 2)} />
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
