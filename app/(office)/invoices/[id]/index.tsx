import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvoiceScreen } from '@/components/domain/invoices/InvoiceScreen';
import { WithRecord } from '@/components/domain/WithRecord';

export default function InvoiceRoute(): ReactNode {
  const { id, sheet } = useLocalSearchParams<{ id: string; sheet?: string }>();
  return (
    <WithRecord kind="invoices" id={id} title="Invoice" back="/invoices">
      {(invoice) => <InvoiceScreen key={id} invoice={invoice} sheet={sheet} />}
    </WithRecord>
  );
}
