import type { ReactNode } from 'react';
import { ImportScreen } from '@/components/domain/imports/ImportScreen';

export default function ImportSchedules(): ReactNode {
  return <ImportScreen subject="schedules" />;
}
