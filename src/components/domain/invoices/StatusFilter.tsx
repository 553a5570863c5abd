import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChoiceChip, ChoiceRow, Section } from '@/components/ui';
import { isClosed, isUnpaid } from '@/domain/invoices/status';
import type { Tallies } from '@/domain/invoices/tallies';
import { sum } from '@/domain/money/amounts';
import { useFormat } from '@/hooks/useSession';
import { type InvoiceStatus, invoiceStatusSchema } from '@contracts/invoices';
import { INVOICE_STATUS } from '../statuses';

interface StatusFilterProps {
  chosen: InvoiceStatus | undefined;
  tallies: Tallies;
  /** Otherwise there may be more paid and void invoices than are counted. */
  whole: boolean;
}

export function StatusFilter({ chosen, tallies, whole }: StatusFilterProps): ReactNode {
  const { number, money } = useFormat();
  const exact = (status?: InvoiceStatus): boolean => whole || (status !== undefined && !isClosed(status));
  const all = sum(Object.values(tallies).map(({ count }) => count));

  function totalOf(status: InvoiceStatus): string {
    const words = isUnpaid({ status }) ? 'owed' : exact(status) ? 'in all' : 'on this device';
    return `${money(tallies[status].amountMinor)} ${words}`;
  }

  return (
    <>
      <ChoiceRow label="Status">
        {[undefined, ...invoiceStatusSchema.options].map((status) => (
          <ChoiceChip
            key={status ?? 'all'}
            {...(status ? INVOICE_STATUS[status] : { label: 'All' })}
            count={number(status ? tallies[status].count : all) + (exact(status) ? '' : '+')}
            selected={status === chosen}
            onPress={() => router.setParams({ status })}
          />
        ))}
      </ChoiceRow>
      <Section title="Newest first" aside={chosen && totalOf(chosen)} />
    </>
  );
}
