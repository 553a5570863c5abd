import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditInvoice } from '@/components/domain/invoices/EditInvoice';
import { WithRecord } from '@/components/domain/WithRecord';

export default function EditInvoiceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="invoices" id={id} title="Edit invoice" back="/invoices">
      {(invoice) => <EditInvoice invoice={invoice} />}
    </WithRecord>
  );
}
