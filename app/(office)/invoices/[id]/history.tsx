import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvoiceHistory } from '@/components/domain/history/histories';

export default function InvoiceHistoryRoute(): ReactNode {
  return <InvoiceHistory id={useLocalSearchParams<{ id: string }>().id} />;
}
