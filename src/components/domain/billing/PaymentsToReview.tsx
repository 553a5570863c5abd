import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type Column, DataList, EmptyPanel, Pill, Row, Screen, type Status, Text } from '@/components/ui';
import { CASH_TO_RECORD, PAYMENTS_TO_REVIEW } from '@/domain/billing/attention';
import { customerName } from '@/domain/customers/names';
import { useList } from '@/hooks/useFetched';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { CashReport } from '@contracts/billing';
import { AmountEnd } from '../invoices/AmountEnd';
import { paymentKinds, paymentStatus } from '../payments/paymentWords';
import { RecordCashSheet } from './RecordCashSheet';
import { useCashWords } from './useCashWords';

interface Item {
  id: string;
  name: string;
  detail: string;
  amountMinor: number;
  status: Status;
  open(): void;
}

export function PaymentsToReview(): ReactNode {
  const { money, date } = useFormat();
  const kinds = paymentKinds(useBusiness().country);
  const customers = useTable('customers');
  const wordsFor = useCashWords();
  const reported = useList('cashReports', CASH_TO_RECORD);
  const [recording, setRecording] = useState<CashReport>();

  const online = useRecords('payments', PAYMENTS_TO_REVIEW, { by: 'createdAt' }).map((payment): Item => ({
    ...payment,
    name: customerName(customers.get(payment.customerId)),
    detail: `Paid online · ${date(payment.receivedOn)}`,
    status: paymentStatus(payment),
    open: () => router.push(`/invoices/${payment.invoiceId}`),
  }));
  const cash = reported.records.map((report): Item => ({
    ...report,
    name: customerName(customers.get(report.customerId ?? '')),
    detail: wordsFor(report).detail,
    status: { label: kinds[report.kind], icon: 'cash', tone: 'amber' },
    open: () => setRecording(report),
  }));

  const columns: Column<Item>[] = [
    { title: 'Customer', share: 4, cell: ({ name }) => name },
    { title: 'Received', share: 5, cell: ({ detail }) => detail },
    { title: 'Kind', share: 2, cell: ({ status }) => <Pill {...status} /> },
    {
      title: 'Amount',
      share: 2,
      alignEnd: true,
      cell: ({ amountMinor }) => <Text variant="figure">{money(amountMinor)}</Text>,
    },
  ];

  return (
    <Screen
      title="Payments to review"
      subtitle="Left at a visit, or flagged online"
      back="/invoices"
      wide
      fixed
    >
      <DataList
        items={[...online, ...cash]}
        loading={reported}
        columns={columns}
        row={(item) => <Row title={item.name} detail={item.detail} end={<AmountEnd {...item} />} />}
        onOpen={({ open }) => open()}
        empty={
          <EmptyPanel
            icon="cash-outline"
            title="Nothing to review"
            detail="Money that the crew reports at a visit waits here until you record it."
          />
        }
      />
      {recording && <RecordCashSheet report={recording} onClose={() => setRecording(undefined)} />}
    </Screen>
  );
}
