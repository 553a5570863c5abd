import { type ReactNode, useState } from 'react';
import { LoadNotice, RowCard, Section } from '@/components/ui';
import { useList } from '@/hooks/useFetched';
import type { Invoice } from '@contracts/invoices';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';

export function InvoicePayments({ invoice }: { invoice: Invoice }): ReactNode {
  const payments = useList('payments', { invoiceId: invoice.id });
  const [openId, setOpenId] = useState<string>();
  const open = payments.records.find(({ id }) => id === openId);
  if (payments.records.length === 0) return invoice.paidMinor > 0 && <LoadNotice of={payments} />;
  return (
    <Section title="Payments">
      <RowCard>
        {payments.records.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onPress={() => setOpenId(payment.id)} />
        ))}
      </RowCard>
      {open && <PaymentSheet payment={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
