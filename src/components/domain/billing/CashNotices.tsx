import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import type { CashReport } from '@contracts/billing';
import { useCashWords } from './useCashWords';

/** Reported money, above the invoice whose main button records it. */
export function CashNotices({ reports }: { reports: CashReport[] }): ReactNode {
  const wordsFor = useCashWords();
  return reports.map((report) => {
    const { title, detail } = wordsFor(report);
    return (
      <Notice
        key={report.id}
        tone="amber"
        icon="cash"
        title={`${title} was left at the visit`}
        detail={detail}
      />
    );
  });
}
