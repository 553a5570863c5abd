import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  AddButton,
  Button,
  type Column,
  DataList,
  EmptyPanel,
  Pill,
  RoundButton,
  Row,
  Screen,
  SearchBox,
  Text,
  View,
} from '@/components/ui';
import { invoiceProgress } from '@/domain/invoices/progress';
import { isUnpaid } from '@/domain/invoices/status';
import { billedName, invoiceNumber } from '@/domain/invoices/view';
import { useDesk } from '@/hooks/useDesk';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Invoice, StatusFilter } from '@contracts/invoices';
import { BillingQueues, invoiceVisits } from '../billing/BillingLinks';
import { UnsentPill } from '../outbox/Unsent';
import { INVOICE_STATUS } from '../statuses';
import { AmountEnd } from './AmountEnd';
import { StatusChips } from './StatusChips';
import { UnpaidHero } from './UnpaidHero';
import { useFoundInvoices } from './useFoundInvoices';
import { useTallies } from './useTallies';

const newInvoice = (): void => router.push('/invoices/new');

function NoInvoices({ status, searched }: { status?: StatusFilter; searched: boolean }): ReactNode {
  if (searched) {
    return (
      <EmptyPanel
        icon="search-outline"
        title={`No ${status ? `${status} ` : ''}invoice matches`}
        detail="Try its number, the customer’s name or a word from one of its lines."
      />
    );
  }
  if (status) {
    return (
      <EmptyPanel
        icon="receipt-outline"
        title={`No ${status} invoices`}
        detail="Choose All to see the others."
      />
    );
  }
  return (
    <EmptyPanel
      icon="receipt-outline"
      title="No invoices yet"
      detail="Create one here, or bill all your completed visits at once."
    >
      <Button icon="add" label="Create an invoice" onPress={newInvoice} />
      <Button kind="secondary" label="Invoice visits" onPress={invoiceVisits} />
    </EmptyPanel>
  );
}

export function InvoiceList({ status }: { status?: StatusFilter }): ReactNode {
  const desk = useDesk();
  const business = useBusiness();
  const today = useToday();
  const { money } = useFormat();
  const customers = useTable('customers');
  const { tallies, whole } = useTallies();
  // On a phone the search box is there only once it has been asked for.
  const [typed, setTyped] = useState<string>();
  const found = useFoundInvoices(status, typed ?? '');

  const nameOn = (invoice: Invoice): string => billedName(invoice, customers.get(invoice.customerId));
  const progressOf = (invoice: Invoice): string => invoiceProgress(invoice, business, today);
  const columns: Column<Invoice>[] = [
    { title: 'Number', share: 3, cell: invoiceNumber },
    { title: 'Customer', share: 5, cell: nameOn },
    { title: 'Date', share: 5, cell: progressOf },
    {
      title: 'Status',
      share: 3,
      cell: (invoice) => (
        <View className="flex-row flex-wrap gap-1">
          <Pill {...INVOICE_STATUS[invoice.status]} />
          <UnsentPill id={invoice.id} />
        </View>
      ),
    },
    {
      title: 'Owed',
      share: 3,
      alignEnd: true,
      cell: (invoice) =>
        isUnpaid(invoice) && <Text variant="smallFigure">{money(invoice.balanceMinor)}</Text>,
    },
    {
      title: 'Total',
      share: 3,
      alignEnd: true,
      cell: ({ totalMinor }) => <Text variant="figure">{money(totalMinor)}</Text>,
    },
  ];
  const search = { placeholder: 'Number, customer or line', value: typed ?? '', onChangeText: setTyped };
  const searching = typed !== undefined;

  return (
    <Screen
      title="Invoices"
      wide
      fixed
      actions={
        <>
          {desk ? (
            <SearchBox {...search} className="w-80" />
          ) : (
            <RoundButton
              icon={searching ? 'close' : 'search-outline'}
              label={searching ? 'Close search' : 'Search invoices'}
              onPress={() => setTyped(searching ? undefined : '')}
            />
          )}
          <AddButton label="New invoice" onPress={newInvoice} />
        </>
      }
    >
      {searching && !desk && <SearchBox {...search} autoFocus />}
      <DataList
        items={found.records}
        loading={found}
        onEndReached={found.loadMore}
        header={
          (status || Object.values(tallies).some(({ count }) => count > 0)) && (
            <>
              {(desk || !searching) && (
                <>
                  <UnpaidHero {...tallies} />
                  <BillingQueues />
                </>
              )}
              <StatusChips chosen={status} tallies={tallies} whole={whole} />
            </>
          )
        }
        columns={columns}
        row={(invoice) => (
          <Row
            title={nameOn(invoice)}
            detail={`${invoiceNumber(invoice)} · ${progressOf(invoice)}`}
            end={
              <AmountEnd
                id={invoice.id}
                amountMinor={invoice.totalMinor}
                status={INVOICE_STATUS[invoice.status]}
              />
            }
          />
        )}
        onOpen={({ id }) => router.push(`/invoices/${id}`)}
        empty={<NoInvoices status={status} searched={Boolean(typed)} />}
      />
    </Screen>
  );
}
