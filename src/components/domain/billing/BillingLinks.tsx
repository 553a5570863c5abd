import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Row, RowCard, View } from '@/components/ui';
import { CASH_TO_RECORD, NOT_DELIVERED, PAYMENTS_TO_REVIEW } from '@/domain/billing/attention';
import { plural } from '@/domain/text/words';
import { useRecords } from '@/hooks/useRecords';

export const invoiceVisits = (): void => router.push('/invoices/batch');

/** Inside the unpaid total: the work on many invoices at once. */
export function BillingButtons(): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2 pt-2.5">
      <Button kind="secondary" label="Invoice visits" onPress={invoiceVisits} className="grow desk:grow-0" />
      <Button
        kind="secondary"
        label="Who owes what"
        onPress={() => router.push('/owed')}
        className="grow desk:grow-0"
      />
    </View>
  );
}

/** What waits for the admin, if anything does. */
export function BillingQueues(): ReactNode {
  const undelivered = useRecords('invoices', NOT_DELIVERED).length;
  const toReview =
    useRecords('cashReports', CASH_TO_RECORD).length + useRecords('payments', PAYMENTS_TO_REVIEW).length;
  if (undelivered + toReview === 0) return null;
  return (
    <RowCard>
      {toReview > 0 && (
        <Row
          icon="cash-outline"
          tone="amber"
          title={`${plural(toReview, 'payment')} to review`}
          onPress={() => router.push('/payments/review')}
        />
      )}
      {undelivered > 0 && (
        <Row
          icon="print-outline"
          tone="amber"
          title="Not delivered"
          detail={plural(undelivered, 'invoice')}
          onPress={() => router.push('/invoices/not-delivered')}
        />
      )}
    </RowCard>
  );
}
