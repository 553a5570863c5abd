import type { ReactNode } from 'react';
import { ImportScreen } from '@/components/domain/imports/ImportScreen';

export default function ImportCustomers(): ReactNode {
  return <ImportScreen subject="customers" />;
}
