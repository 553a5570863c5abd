import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';

const ImportScreen = backOfficeScreen('ImportScreen');

export default function ImportSchedules(): ReactNode {
  return <ImportScreen subject="schedules" />;
}
