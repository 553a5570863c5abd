import type { ReactNode } from 'react';
import { ImportScreen } from '@/components/domain/imports/ImportScreen';

export default function ImportInvoices(): ReactNode {
  return <ImportScreen subject="invoices" />;
}
