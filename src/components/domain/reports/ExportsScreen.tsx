import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/ui';
import { monthToClose } from '@/domain/reports/monthEnd';
import type { Period } from '@/domain/time/periods';
import { useToday } from '@/hooks/useNow';
import { PeriodPicker } from '../time/PeriodPicker';
import { ExportList } from './ExportList';

export function ExportsScreen(): ReactNode {
  const today = useToday();
  const [period, setPeriod] = useState<Period>({ unit: 'month', range: monthToClose(today) });
  return (
    <Screen title="Exports" back="/reports">
      <PeriodPicker {...period} units={['month', 'quarter', 'year', 'period']} onChange={setPeriod} />
      <ExportList range={period.range} />
    </Screen>
  );
}
