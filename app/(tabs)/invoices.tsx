import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvoiceList } from '@/components/domain/invoices/InvoiceList';
import { statusFilterSchema } from '@contracts/invoices';

export default function InvoicesRoute(): ReactNode {
  return <InvoiceList status={statusFilterSchema.safeParse(useLocalSearchParams().status).data} />;
}
