import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Sheet, SumLine } from '@/components/ui';
import { FIGURES, LAYOUTS } from '@/domain/reports/layouts';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { ReportName } from '@contracts/reports';
import type { Day } from '@contracts/stored';
import { figureText, type ReportRow } from './wording';

interface RowSheetProps {
  report: ReportName;
  row: ReportRow;
  onMonth(firstDay: Day): void;
  onClose(): void;
}

/** All of a row's figures, and the way to what lies behind them. */
export function RowSheet({ report, row, onMonth, onClose }: RowSheetProps): ReactNode {
  const format = useFormat();
  const isCustomer = useTable('customers').has(row.id);
  function goOn(): void {
    onClose();
    if (isCustomer) router.push(`/customers/${row.id}`);
    else onMonth(row.id);
  }
  return (
    <Sheet
      title={row.name}
      onClose={onClose}
      footer={
        (isCustomer || report === 'months') && (
          <Button kind="secondary" label={isCustomer ? 'Open customer' : 'See by customer'} onPress={goOn} />
        )
      }
    >
      {LAYOUTS[report].figures.map((figure) => (
        <SumLine key={figure} label={FIGURES[figure].title} value={figureText(format, row, figure)} />
      ))}
    </Sheet>
  );
}
