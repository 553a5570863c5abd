import type { ReactNode } from 'react';
import { Row, RowCard, Section, Text } from '@/components/ui';
import { invoiceNumber } from '@/domain/invoices/view';
import { sharesOf } from '@/domain/payments/spread';
import { useFormat } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';

/** Where a sum would go, as it is being typed. */
export function ShareLines({
  amountMinor,
  invoices,
}: {
  amountMinor: number;
  invoices: Invoice[];
}): ReactNode {
  const { money, date } = useFormat();
  const shares = sharesOf(amountMinor, invoices);
  if (shares.length === 0) return null;
  return (
    <Section title="Goes to">
      <RowCard>
        {shares.map(({ invoice, amountMinor: share }) => {
          const left = invoice.balanceMinor - share;
          const issued = invoice.issueDate ? date(invoice.issueDate) : 'Issued now';
          return (
            <Row
              key={invoice.id}
              title={invoiceNumber(invoice)}
              detail={`${issued} · ${left > 0 ? `${money(left)} left` : 'paid in full'}`}
              end={<Text variant="figure">{money(share)}</Text>}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
