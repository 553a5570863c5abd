import type { ReactNode } from 'react';
import { ExportsScreen } from '@/components/domain/reports/ExportsScreen';

export default function ExportsRoute(): ReactNode {
  return <ExportsScreen />;
}
