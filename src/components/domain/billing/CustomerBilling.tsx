import { type ReactNode, useState } from 'react';
import { Row, RowCard, Section } from '@/components/ui';
import { CASH_TO_RECORD } from '@/domain/billing/attention';
import { isMonthly, taxRateFor, termsDaysFor } from '@/domain/billing/terms';
import { UNPAID } from '@/domain/invoices/status';
import { plural } from '@/domain/text/words';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { CashReport } from '@contracts/billing';
import type { Customer } from '@contracts/customers';
import { SpreadPaymentSheet } from '../payments/SpreadPaymentSheet';
import { RecordCashSheet } from './RecordCashSheet';
import { TermsSheet } from './TermsSheet';
import { useCashWords } from './useCashWords';

/** On a customer's screen: their terms, money reported for them, and one payment for several invoices. */
export function CustomerBilling({ customer }: { customer: Customer }): ReactNode {
  const customerId = customer.id;
  const business = useBusiness();
  const { number } = useFormat();
  const wordsFor = useCashWords();
  const unpaid = useRecords('invoices', { customerId, status: { in: UNPAID } });
  const reports = useRecords('cashReports', { ...CASH_TO_RECORD, customerId }, { by: 'createdAt' });
  const [sheet, setSheet] = useState<{ termsOf?: Customer; report?: CashReport; spread?: true }>({});
  const close = (): void => setSheet({});
  const days = termsDaysFor(customer, business);
  const due = days > 0 ? `${plural(days, 'day')} to pay` : 'Due on receipt';

  return (
    <Section title="Billing">
      <RowCard>
        <Row
          icon="receipt-outline"
          title={isMonthly(customer) ? 'One invoice a month' : 'One invoice a visit'}
          detail={`${business.taxName} ${number(taxRateFor(customer, business))}% · ${due}`}
          onPress={() => setSheet({ termsOf: customer })}
        />
        {reports.map((report) => (
          <Row
            key={report.id}
            icon="cash-outline"
            tone="amber"
            title={`${wordsFor(report).title} to record`}
            detail={wordsFor(report).detail}
            onPress={() => setSheet({ report })}
          />
        ))}
        {unpaid.length > 0 && (
          <Row
            icon="cash-outline"
            title="Receive a payment"
            detail={
              unpaid.length > 1
                ? `One sum for ${unpaid.length} invoices, oldest first`
                : 'For their one unpaid invoice'
            }
            onPress={() => setSheet({ spread: true })}
          />
        )}
      </RowCard>
      {sheet.termsOf && <TermsSheet customer={sheet.termsOf} onClose={close} />}
      {sheet.report && <RecordCashSheet report={sheet.report} onClose={close} />}
      {sheet.spread && <SpreadPaymentSheet customerId={customerId} unpaid={unpaid} onClose={close} />}
    </Section>
  );
}
