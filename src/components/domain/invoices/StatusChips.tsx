import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChoiceChip, ChoiceRow, Section } from '@/components/ui';
import { isClosed, UNPAID } from '@/domain/invoices/status';
import type { Tallies } from '@/domain/invoices/tallies';
import { sum } from '@/domain/money/amounts';
import { useFormat } from '@/hooks/useSession';
import { invoiceStatusSchema, type StatusFilter } from '@contracts/invoices';
import { INVOICE_STATUS } from '../statuses';

interface StatusChipsProps {
  chosen: StatusFilter | undefined;
  tallies: Tallies;
  /** Otherwise there may be more paid and void invoices than are counted. */
  whole: boolean;
}

/** The filters with their counts, over the sum of the chosen one. */
export function StatusChips({ chosen, tallies, whole }: StatusChipsProps): ReactNode {
  const { number, money } = useFormat();
  const exact = (status?: StatusFilter): boolean => whole || (status !== undefined && !isClosed(status));
  const all = sum(Object.values(tallies).map(({ count }) => count));
  const selected = chosen === 'unpaid' ? [...UNPAID] : [chosen];
  const amountMinor = sum(selected.map((status) => (status ? tallies[status].amountMinor : 0)));
  const owed = UNPAID.some((status) => selected.includes(status));

  return (
    <>
      <ChoiceRow label="Status">
        {[undefined, ...invoiceStatusSchema.options].map((status) => (
          <ChoiceChip
            key={status ?? 'all'}
            {...(status ? INVOICE_STATUS[status] : { label: 'All' })}
            count={number(status ? tallies[status].count : all) + (exact(status) ? '' : '+')}
            selected={selected.includes(status)}
            onPress={() => router.setParams({ status })}
          />
        ))}
      </ChoiceRow>
      <Section
        title="Newest first"
        aside={
          chosen && `${money(amountMinor)} ${owed ? 'owed' : exact(chosen) ? 'in all' : 'on this device'}`
        }
      />
    </>
  );
}
