import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import { awaitsRefund } from './paymentWords';

/** Money that arrived unasked: that of one invoice, or else all of it, each with the way to its invoice. */
export function RefundNotices({ invoiceId }: { invoiceId?: string }): ReactNode {
  const { money } = useFormat();
  return useRecords('payments', { invoiceId, needsRefund: true })
    .filter(awaitsRefund)
    .map((payment) => (
      <Notice
        key={payment.id}
        tone="red"
        icon="flag"
        title={`A payment of ${money(payment.amountMinor)} needs a refund`}
        detail={payment.note}
      >
        {!invoiceId && (
          <Button
            kind="secondary"
            label="Open invoice"
            onPress={() => router.push(`/invoices/${payment.invoiceId}`)}
          />
        )}
      </Notice>
    ));
}
