import { type ReactNode, useState } from 'react';
import {
  Card,
  type Column,
  DataList,
  EmptyPanel,
  type Loading,
  Pill,
  Row,
  SearchBox,
  Text,
  TickBox,
  View,
} from '@/components/ui';
import { cashTotal, takesCash } from '@/domain/billing/cash';
import { isReady, totalOf, visitsOn } from '@/domain/billing/proposals';
import { searchFor } from '@/domain/text/search';
import { plural } from '@/domain/text/words';
import { useFormat } from '@/hooks/useSession';
import { BatchCustomerSheet } from './BatchCustomerSheet';
import { SNAGS } from './snags';
import type { BatchChoice, CustomerBatch, Reviewed } from './useBatchChoice';

const SEARCHED_FROM = 12;

function Remarks({
  customer: { email, invoices },
  choice,
}: {
  customer: CustomerBatch;
  choice: BatchChoice;
}): ReactNode {
  const { money } = useFormat();
  const snag = invoices.flatMap(({ lines }) => lines).find((line) => line.snag)?.snag;
  const cash = cashTotal(invoices.flatMap((invoice) => invoice.cash));
  const held = invoices.some(choice.isHeld);
  if (email && !snag && cash === 0) return null;
  return (
    <View className="max-w-full flex-row flex-wrap gap-1 pb-2.5 desk:pb-0">
      {snag && <Pill tone="red" icon="alert-circle" label={SNAGS[snag].label} />}
      {cash > 0 && (
        <Pill
          tone={held ? 'amber' : 'green'}
          icon="cash"
          label={`${money(cash)} ${held ? 'reported' : 'received'}`}
        />
      )}
      {!email && <Pill tone="grey" icon="print" label="No email" />}
    </View>
  );
}

function CashTick({ choice }: { choice: BatchChoice }): ReactNode {
  const { money } = useFormat();
  const invoices = choice.chosen.filter(takesCash);
  const held = invoices.filter(choice.isHeld).length;
  if (invoices.length === 0) return null;
  return (
    <Card look="next">
      <TickBox
        label={`Record the ${money(cashTotal(invoices.flatMap(({ cash }) => cash)))} that the crew reported`}
        hint={
          held > 0
            ? `Otherwise ${plural(held, 'invoice stays a draft', 'invoices stay drafts')}.`
            : 'It comes off before the invoices are sent.'
        }
        value={held === 0}
        set={(on) => choice.confirmCash(invoices, on)}
      />
    </Card>
  );
}

interface BatchListProps {
  choice: BatchChoice;
  loading: Loading;
  notices: ReactNode;
}

/** A row for each customer, which opens their invoices. */
export function BatchList({ choice, loading, notices }: BatchListProps): ReactNode {
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState<string>();
  const matches = searchFor(typed);
  const shown = choice.customers.filter(({ folded }) => matches(folded));
  const open = choice.customers.find(({ id }) => id === openId);

  function ticking(invoices: Reviewed[]): { value: boolean | 'mixed'; set(on: boolean): void } {
    const ready = invoices.filter(isReady);
    const chosen = ready.filter(choice.isChosen).length;
    return {
      value: chosen > 0 && (chosen === ready.length || 'mixed'),
      // Where nothing can be ticked, the sheet says why.
      set: (on) => (ready.length > 0 ? choice.choose(ready, on) : setOpenId(invoices[0].customerId)),
    };
  }

  function summaryOf({ invoices }: CustomerBatch): string {
    const [{ month, lines }] = invoices;
    const period = month ? format.month(month) : format.date(lines[0].day);
    return `${plural(visitsOn(invoices).length, 'visit')} · ${invoices.length > 1 ? `${invoices.length} invoices` : period}`;
  }

  function amountOf({ invoices }: CustomerBatch): ReactNode {
    const chosen = invoices.filter(choice.isChosen);
    if (chosen.length === 0)
      return (
        <Text variant="small" ink="muted">
          Left out
        </Text>
      );
    return <Text variant="figure">{format.money(totalOf(chosen))}</Text>;
  }

  const remarksOn = (customer: CustomerBatch): ReactNode => <Remarks customer={customer} choice={choice} />;
  const columns: Column<CustomerBatch>[] = [
    { title: 'Customer', share: 4, cell: ({ name }) => name },
    { title: 'To bill', share: 4, cell: summaryOf },
    { title: 'Remarks', share: 4, cell: remarksOn },
    { title: 'Total', share: 2, alignEnd: true, cell: amountOf },
  ];

  return (
    <>
      <DataList
        items={shown}
        loading={loading}
        header={
          <>
            {notices}
            <CashTick choice={choice} />
            {(typed || choice.customers.length >= SEARCHED_FROM) && (
              <SearchBox placeholder="Customer" value={typed} onChangeText={setTyped} />
            )}
            {shown.length > 1 && (
              <View className="px-[18px]">
                <TickBox
                  label={`All ${shown.length} customers`}
                  {...ticking(shown.flatMap(({ invoices }) => invoices))}
                />
              </View>
            )}
          </>
        }
        lead={({ name, invoices }) => <TickBox bare label={`Invoice ${name}`} {...ticking(invoices)} />}
        columns={columns}
        row={(customer) => (
          <>
            <Row title={customer.name} detail={summaryOf(customer)} end={amountOf(customer)} />
            {remarksOn(customer)}
          </>
        )}
        onOpen={({ id }) => setOpenId(id)}
        empty={
          typed ? (
            <EmptyPanel
              icon="search-outline"
              title="No customer matches"
              detail="Only those with unbilled visits are here."
            />
          ) : (
            <EmptyPanel
              icon="checkmark-done-outline"
              title="Nothing to invoice"
              detail="Completed visits and cancellation fees wait here until they are billed."
            />
          )
        }
      />
      {open && <BatchCustomerSheet customer={open} choice={choice} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
