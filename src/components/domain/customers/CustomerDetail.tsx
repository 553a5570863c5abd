import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Avatar,
  Button,
  confirm,
  Fact,
  Metric,
  MetricGrid,
  MoreMenu,
  RoundButton,
  RowCard,
  Screen,
  Text,
  toast,
  View,
} from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { unpaidOf } from '@/domain/chasing/statement';
import { owedByCustomer, paidToDate } from '@/domain/customers/balances';
import { openInvoicesOf } from '@/domain/invoices/status';
import { useAction } from '@/hooks/useAction';
import { useList } from '@/hooks/useFetched';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import type { Customer } from '@contracts/customers';
import { CustomerBilling } from '../billing/CustomerBilling';
import { AddressFact, EmailFact, PhoneFact } from '../ContactFacts';
import { DocumentsSection } from '../documents/DocumentsSection';
import { CustomerMail } from '../messages/CustomerMail';
import { RefusedNotice, UnsentPill } from '../outbox/Unsent';
import { PlacesSection } from '../places/PlacesSection';
import { CustomerSeries } from '../series/CustomerSeries';
import { CustomerHistory } from './CustomerHistory';

function ContactCard({ customer }: { customer: Customer }): ReactNode {
  const { name, phone, email, address, notes, createdAt } = customer;
  const since = useFormat().month(dayOf(createdAt, useBusiness().timeZone));
  return (
    <RowCard>
      <View className="flex-row items-center gap-3 py-3">
        <Avatar name={name} size="large" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading" selectable>
            {name}
          </Text>
          <Text variant="small" ink="muted">
            Customer since {since}
          </Text>
        </View>
      </View>
      {phone && <PhoneFact phone={phone} />}
      {email && <EmailFact email={email} />}
      {address && <AddressFact address={address} />}
      {notes ? <Fact label="Notes" value={notes} /> : null}
    </RowCard>
  );
}

function Balances({ customerId }: { customerId: string }): ReactNode {
  const { money } = useFormat();
  const payments = useList('payments', { customerId });
  const invoices = useRecords('invoices', unpaidOf(customerId));
  const overdue = invoices.some(({ status }) => status === 'overdue');
  // A device holds every unpaid invoice, but only recent payments until it has fetched the rest.
  const paid = payments.state === 'ready' ? money(paidToDate(payments.records)) : '–';
  return (
    <MetricGrid>
      <Metric figure label="Paid to date" value={paid} />
      <Metric
        figure
        label={overdue ? 'Unpaid, some overdue' : 'Unpaid'}
        ink={overdue ? 'red' : undefined}
        value={money(owedByCustomer(invoices).get(customerId) ?? 0)}
      />
    </MetricGrid>
  );
}

export function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const { id, name } = customer;
  const { change } = useWorkspace();
  const invoiced = useRecords('invoices', openInvoicesOf(id)).length > 0;

  const remove = useAction(async () => {
    const message =
      'Their jobs and invoices are kept, under “Deleted customer”. Recurring jobs end, and other jobs to come stay scheduled. This cannot be undone.';
    if (!(await confirm({ title: `Delete ${name}?`, message, action: 'Delete' }))) return;
    await change('deleteCustomer', { id });
    toast.done('Customer deleted');
    goBack('/customers');
  });

  return (
    <Screen
      title="Customer"
      back="/customers"
      wide
      actions={
        <>
          <UnsentPill id={id} />
          <RoundButton
            icon="create-outline"
            label="Edit customer"
            onPress={() => router.push(`/customers/${id}/edit`)}
          />
          <MoreMenu
            title={name}
            items={[
              {
                label: 'Merge with another',
                icon: 'git-merge-outline',
                onPress: () => router.push(`/customers/${id}/merge`),
              },
              {
                label: 'Delete customer',
                icon: 'trash-outline',
                destructive: true,
                whyNot: invoiced && 'First settle or void their unpaid and draft invoices.',
                onPress: remove.run,
              },
              {
                label: 'Erase personal details',
                icon: 'shield-checkmark-outline',
                destructive: true,
                onPress: () => router.push(`/settings/erase/${id}?from=customers`),
              },
            ]}
          />
        </>
      }
    >
      <RefusedNotice id={id} />
      <View className="gap-2.5 desk:flex-row desk:items-start desk:gap-6">
        <View className="gap-2.5 desk:flex-2">
          <ContactCard customer={customer} />
          <Balances customerId={id} />
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              kind="secondary"
              icon="add"
              label="New job"
              onPress={() => router.push(`/jobs/new?customerId=${id}`)}
              className="min-w-[45%] grow"
            />
            <Button
              kind="secondary"
              icon="receipt-outline"
              label="New invoice"
              onPress={() => router.push(`/invoices/new?customerId=${id}`)}
              className="min-w-[45%] grow"
            />
          </View>
          <PlacesSection customer={customer} />
          <CustomerBilling customer={customer} />
          <CustomerMail customer={customer} />
        </View>
        <View className="gap-2.5 desk:-mt-2 desk:flex-3">
          <CustomerSeries customerId={id} />
          <CustomerHistory customerId={id} />
          <DocumentsSection customerId={id} />
        </View>
      </View>
    </Screen>
  );
}
