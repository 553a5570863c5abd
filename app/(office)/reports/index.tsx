import type { ReactNode } from 'react';
import { ReportsScreen } from '@/components/domain/reports/ReportsScreen';

export default function ReportsRoute(): ReactNode {
  return <ReportsScreen />;
}
