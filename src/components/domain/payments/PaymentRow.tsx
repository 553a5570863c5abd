import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Payment } from '@contracts/payments';
import { AmountEnd } from '../invoices/AmountEnd';
import { paymentKinds, paymentStatus } from './paymentWords';

/** For a `RowCard`. Without `onPress`, it opens the invoice. */
export function PaymentRow({ payment, onPress }: { payment: Payment; onPress?(): void }): ReactNode {
  const { id, invoiceId, method, kind, status, receivedOn, amountMinor, refundedMinor } = payment;
  const { date, money } = useFormat();
  const kinds = paymentKinds(useBusiness().country);
  const details = [
    date(receivedOn),
    useTable('invoices').get(invoiceId)?.number,
    status === 'succeeded' && refundedMinor > 0 && `${money(refundedMinor)} refunded`,
  ];
  return (
    <Row
      title={method === 'online' ? 'Paid online' : kinds[kind]}
      detail={details.filter(Boolean).join(' · ')}
      end={<AmountEnd id={id} amountMinor={amountMinor} status={paymentStatus(payment)} />}
      onPress={onPress ?? (() => router.push(`/invoices/${invoiceId}`))}
    />
  );
}
