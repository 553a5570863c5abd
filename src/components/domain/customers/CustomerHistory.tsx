import { type ReactNode, useState } from 'react';
import { LoadNotice, LongCard, Row, RowCard, Section, Segments, View } from '@/components/ui';
import { aroundNow } from '@/domain/customers/visits';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { useNow } from '@/hooks/useNow';
import type { Job } from '@contracts/jobs';
import { type FiltersOf, KINDS, type RecordOf } from '@contracts/kinds';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { PaymentRow } from '../payments/PaymentRow';
import { JobRow, RequestRow } from './HistoryRows';

const TABS = { requests: 'Requests', jobs: 'Jobs', invoices: 'Invoices', payments: 'Payments' };
type Tab = keyof typeof TABS;

const AT_FIRST = 8;

function Jobs({ jobs }: { jobs: Job[] }): ReactNode {
  const { coming, earlier } = aroundNow(jobs, useNow());
  const part = (title: string, items: Job[], atFirst: number): ReactNode =>
    items.length > 0 && (
      <Section title={title}>
        <LongCard items={items} atFirst={atFirst} row={(job) => <JobRow key={job.id} job={job} />} />
      </Section>
    );
  return (
    <>
      {part('Coming up', coming, 2)}
      {part('Earlier', earlier, AT_FIRST)}
    </>
  );
}

const LISTS: { [K in Tab]: (records: RecordOf<K>[]) => ReactNode } = {
  requests: (all) => (
    <LongCard items={all} atFirst={AT_FIRST} row={(one) => <RequestRow key={one.id} request={one} />} />
  ),
  jobs: (all) => <Jobs jobs={all} />,
  invoices: (all) => (
    <LongCard items={all} atFirst={AT_FIRST} row={(one) => <InvoiceRow key={one.id} invoice={one} />} />
  ),
  payments: (all) => (
    <LongCard items={all} atFirst={AT_FIRST} row={(one) => <PaymentRow key={one.id} payment={one} />} />
  ),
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
  const whole = loading.state === 'ready';

  return (
    <Section title="History" aside={whole ? plural(records.length, KINDS[tab].noun) : undefined}>
      {children}
      {records.length > 0 && <View key={tab}>{LISTS[tab](records)}</View>}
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
