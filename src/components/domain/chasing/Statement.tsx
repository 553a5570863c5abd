import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  Button,
  confirm,
  EmptyPanel,
  LoadNotice,
  LongCard,
  Notice,
  Pill,
  RoundButton,
  Row,
  RowCard,
  Screen,
  Section,
  toast,
  useWhyOffline,
  View,
} from '@/components/ui';
import { CASH_TO_RECORD } from '@/domain/billing/attention';
import { cashTotal } from '@/domain/billing/cash';
import { daysBetween } from '@/domain/calendar/days';
import { debtOf, lateness } from '@/domain/chasing/ageing';
import { statementView, unpaidOf } from '@/domain/chasing/statement';
import { customerName } from '@/domain/customers/names';
import { invoiceNumber } from '@/domain/invoices/view';
import { useAction } from '@/hooks/useAction';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';
import { messageEndpoints } from '@contracts/messages';
import { PhoneFact } from '../ContactFacts';
import { useFirstSync } from '../dashboard/useFirstSync';
import { AmountEnd } from '../invoices/AmountEnd';
import { PdfButton } from '../invoices/PdfButton';
import { MESSAGE_STATUS, subjectOf } from '../messages/words';
import { SpreadPaymentSheet } from '../payments/SpreadPaymentSheet';
import { INVOICE_STATUS } from '../statuses';
import { DebtByAge } from './DebtByAge';

const MOST_CHASES = 3;

function UnpaidRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, dueDate, balanceMinor, status, undelivered } = invoice;
  const late = lateness(daysBetween(dueDate, useToday()));
  return (
    <Row
      title={invoiceNumber(invoice)}
      detail={`Due ${useFormat().date(dueDate)}\n${undelivered ? 'Not delivered' : late}`}
      end={<AmountEnd id={id} amountMinor={balanceMinor} status={INVOICE_STATUS[status]} />}
      onPress={() => router.push(`/invoices/${id}`)}
    />
  );
}

function LastChased({ customerId }: { customerId: string }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { records } = useList('messages', { recipientId: customerId }, { paged: true });
  const chases = records.filter(({ kind }) => kind === 'statement' || kind === 'overdueReminder');
  if (chases.length === 0) return null;
  return (
    <Section title="Last chased">
      <RowCard>
        {chases.slice(0, MOST_CHASES).map((message) => (
          <Row
            key={message.id}
            title={subjectOf(message)}
            detail={format.moment(message.sendAt, today)}
            end={<Pill {...MESSAGE_STATUS[message.state]} />}
            onPress={() => router.push(`/messages/${message.id}`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

/** It takes an id, since a reversed payment can reopen the invoice of a customer who has been deleted. */
export function Statement({ customerId: id }: { customerId: string }): ReactNode {
  const { ask } = useWorkspace();
  const { money } = useFormat();
  const offline = useWhyOffline();
  const today = useToday();
  const firstSync = useFirstSync();
  const customer = useTable('customers').get(id);
  const unpaid = useRecords('invoices', unpaidOf(id), { by: 'dueDate' });
  const reported = useRecords('cashReports', { ...CASH_TO_RECORD, customerId: id });
  const view = statementView(customer, unpaid, useOccasion());
  const [receiving, setReceiving] = useState(false);

  const mail = useAction(async () => {
    const message = `It goes to ${customer?.email}, with the PDF and a link to each invoice.`;
    if (!(await confirm({ title: 'Mail this statement?', message, action: 'Send', harmless: true }))) return;
    await ask(messageEndpoints.statement, { id });
    toast.done('The statement is on its way');
  });
  const whyNot =
    (!customer?.email && 'They have no email address.') ||
    (reported.length > 0 && 'Record the money first.') ||
    offline;

  return (
    <Screen
      title="Statement"
      subtitle={firstSync.state === 'ready' ? customerName(customer) : undefined}
      back="/owed"
      actions={
        customer && (
          <RoundButton
            icon="person-outline"
            label="Open customer"
            onPress={() => router.push(`/customers/${id}`)}
          />
        )
      }
      footer={
        unpaid.length > 0 && (
          <View className="flex-row flex-wrap items-start gap-2.5">
            <PdfButton view={view} />
            <Button
              icon="mail-outline"
              label="Mail statement"
              whyNot={whyNot}
              busy={mail.busy}
              onPress={mail.run}
              className="grow-2"
            />
          </View>
        )
      }
    >
      <LoadNotice of={firstSync} />
      {reported.length > 0 && (
        <Notice
          tone="amber"
          title={`The crew reported ${money(cashTotal(reported))}`}
          detail="Nothing is chased until you have recorded it."
        >
          <Button kind="secondary" label="Review" onPress={() => router.push('/payments/review')} />
        </Notice>
      )}
      {unpaid.length > 0 ? (
        <>
          <DebtByAge {...debtOf(unpaid, today)} />
          <RowCard>
            {customer?.phone && <PhoneFact phone={customer.phone} />}
            <Row icon="cash-outline" title="Receive a payment" onPress={() => setReceiving(true)} />
          </RowCard>
          <Section title="Oldest first">
            <LongCard
              items={unpaid}
              atFirst={12}
              row={(invoice) => <UnpaidRow key={invoice.id} invoice={invoice} />}
            />
          </Section>
        </>
      ) : (
        firstSync.state === 'ready' && (
          <EmptyPanel
            icon="checkmark-done-outline"
            title="Nothing is owed"
            detail="They have no unpaid invoice."
          />
        )
      )}
      <LastChased customerId={id} />
      {receiving && (
        <SpreadPaymentSheet customerId={id} unpaid={unpaid} onClose={() => setReceiving(false)} />
      )}
    </Screen>
  );
}
