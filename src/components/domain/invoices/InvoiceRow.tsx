import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import { invoiceProgress } from '@/domain/invoices/progress';
import { invoiceNumber } from '@/domain/invoices/view';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';
import { INVOICE_STATUS } from '../statuses';
import { AmountEnd } from './AmountEnd';

/** For a `RowCard` on a screen that already names the customer. It opens the invoice. */
export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, visit, totalMinor, status } = invoice;
  const { date } = useFormat();
  const progress = invoiceProgress(invoice, useBusiness(), useToday());
  return (
    <Row
      title={invoiceNumber(invoice)}
      detail={visit ? `Job on ${date(visit.day)}\n${progress}` : progress}
      end={<AmountEnd id={id} amountMinor={totalMinor} status={INVOICE_STATUS[status]} />}
      onPress={() => router.push(`/invoices/${id}`)}
    />
  );
}
