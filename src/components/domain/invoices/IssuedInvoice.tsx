import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Fact,
  Notice,
  Row,
  RowCard,
  Screen,
  Section,
  SumLine,
  Text,
  TotalLine,
  View,
} from '@/components/ui';
import { cashWith, RECORD_CASH_FIRST } from '@/domain/billing/cash';
import { daysBetween } from '@/domain/calendar/days';
import { invoiceProgress } from '@/domain/invoices/progress';
import { isUnpaid } from '@/domain/invoices/status';
import type { InvoiceView } from '@/domain/invoices/view';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';
import { CashNotices } from '../billing/CashNotices';
import { DeliveryButtons, whyUndelivered } from '../billing/DeliveryButtons';
import { RefusedNotice } from '../outbox/Unsent';
import { InvoicePayments } from '../payments/InvoicePayments';
import { ReviewNotices } from '../payments/ReviewNotices';
import { INVOICE_STATUS } from '../statuses';
import { InvoiceMenu } from './InvoiceMenu';
import { MailNotice } from './MailNotice';
import { PdfButton } from './PdfButton';
import { useInvoiceView } from './useInvoiceView';

function StandingNotice({ invoice }: { invoice: Invoice }): ReactNode {
  const business = useBusiness();
  const today = useToday();
  const { status, dueDate } = invoice;
  if (status === 'sent') return null;
  const title =
    status === 'overdue'
      ? `${plural(daysBetween(dueDate, today), 'day')} late`
      : invoiceProgress(invoice, business, today);
  return <Notice {...INVOICE_STATUS[status]} title={title} />;
}

function Delivery({ invoice, cashLeft }: { invoice: Invoice; cashLeft: boolean }): ReactNode {
  if (isUnpaid(invoice) && invoice.undelivered && !cashLeft) {
    return (
      <>
        <Notice tone="amber" title="Not delivered" detail={whyUndelivered(invoice)} />
        <DeliveryButtons invoice={invoice} />
      </>
    );
  }
  return (
    <>
      <MailNotice mail={invoice.mail} />
      {isUnpaid(invoice) && !invoice.mail && !invoice.importId && (
        <Notice
          tone="grey"
          icon="mail"
          title="Not emailed"
          detail="They have it only if you shared its link or its PDF."
        />
      )}
      <Button
        kind="secondary"
        icon="paper-plane-outline"
        label="Share or email"
        whyNot={isUnpaid(invoice) && cashLeft && RECORD_CASH_FIRST}
        onPress={() => router.setParams({ sheet: 'send' })}
      />
    </>
  );
}

function Items({ lines, sums }: InvoiceView): ReactNode {
  return (
    <Section title="Items">
      <RowCard>
        {lines.map(({ description, qty, unitPrice, amount }, index) => (
          <View key={index} className="flex-row items-center gap-3 py-2.5">
            <View className="flex-1">
              <Text variant="strong">{description}</Text>
              <Text variant="smallFigure" ink="muted">
                {qty} × {unitPrice}
              </Text>
            </View>
            <Text variant="figure">{amount}</Text>
          </View>
        ))}
        <View className="gap-1 py-3">
          {sums.map((line) => (
            <SumLine key={line.label} {...line} />
          ))}
        </View>
      </RowCard>
    </Section>
  );
}

/** An invoice that is no longer a draft, with its payments. */
export function IssuedInvoice({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, status, customerId, jobId, visit, issueDate, dueDate } = invoice;
  const { date } = useFormat();
  const view = useInvoiceView(invoice);
  const customerExists = useTable('customers').has(customerId);
  const reported = useRecords('cashReports', cashWith(invoice));
  const cash = status === 'void' ? [] : reported;

  return (
    <Screen
      title={view.number}
      back="/invoices"
      actions={<InvoiceMenu invoice={invoice} />}
      footer={
        <>
          <TotalLine {...view.due} />
          <View className="flex-row items-center gap-2.5">
            <PdfButton view={view} />
            {(isUnpaid(invoice) || cash.length > 0) && (
              <Button
                icon="cash-outline"
                label={cash.length > 0 ? 'Record money' : 'Mark paid'}
                onPress={() => router.setParams({ sheet: 'pay' })}
                className="shrink grow-2"
              />
            )}
          </View>
        </>
      }
    >
      <RefusedNotice id={id} />
      <ReviewNotices invoiceId={id} />
      <CashNotices reports={cash} />
      <StandingNotice invoice={invoice} />
      <RowCard>
        <Row
          icon="person-outline"
          title={view.to.name}
          detail={view.to.details[0]}
          onPress={customerExists ? () => router.push(`/customers/${customerId}`) : undefined}
        />
        {visit && (
          <Row
            icon="briefcase-outline"
            title={visit.title}
            detail={date(visit.day)}
            onPress={() => router.push(`/jobs/${jobId}`)}
          />
        )}
        <View className="flex-row flex-wrap">
          <View className="min-w-28 flex-1">
            <Fact label="Issued" value={issueDate ? date(issueDate) : 'Never sent'} />
          </View>
          <View className="min-w-28 flex-1">
            <Fact label="Due" value={date(dueDate)} />
          </View>
        </View>
      </RowCard>
      {status !== 'void' && <Delivery invoice={invoice} cashLeft={cash.length > 0} />}
      <InvoicePayments invoice={invoice} />
      <Items {...view} />
      {view.notes ? (
        <Section title="Notes">
          <Card>
            <Text selectable>{view.notes}</Text>
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}
