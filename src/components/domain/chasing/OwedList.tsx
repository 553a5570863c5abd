import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { type Column, DataList, EmptyPanel, Row, RowCard, Screen, SearchBox, Text } from '@/components/ui';
import { AGES, type Debt, debtOf, debtors, lateness } from '@/domain/chasing/ageing';
import { reminderDays } from '@/domain/chasing/reminders';
import { customerName } from '@/domain/customers/names';
import { UNPAID } from '@/domain/invoices/status';
import { isOn } from '@/domain/messages/topics';
import { fold } from '@/domain/text/search';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useSearch } from '@/hooks/useSearch';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { useFirstSync } from '../dashboard/useFirstSync';
import { DebtByAge } from './DebtByAge';

type Debtor = Debt & { id: string; name: string };

const SEARCH_FROM = 12;
const searchText = ({ name }: Debtor): string => fold(name);

function RemindersRow(): ReactNode {
  const business = useBusiness();
  const on = isOn(business, 'overdueReminder');
  return (
    <Row
      icon={on ? 'notifications-outline' : 'notifications-off-outline'}
      tone={on ? 'blue' : 'grey'}
      title={`Reminder mails are ${on ? 'on' : 'off'}`}
      detail={
        on ? `Days after the due date: ${reminderDays(business).join(', ')}` : 'Turn them on to chase for you'
      }
      onPress={() => router.push('/settings/messages')}
    />
  );
}

export function OwedList(): ReactNode {
  const { money } = useFormat();
  const today = useToday();
  const customers = useTable('customers');
  const unpaid = useRecords('invoices', { status: { in: UNPAID } });
  const all = useMemo(
    () => debtors(unpaid, today).map((debt) => ({ ...debt, name: customerName(customers.get(debt.id)) })),
    [unpaid, today, customers],
  );
  const [typed, setTyped] = useState('');
  const found = useSearch(all, searchText, typed);

  const total = ({ totalMinor }: Debtor): ReactNode => <Text variant="figure">{money(totalMinor)}</Text>;
  const columns: Column<Debtor>[] = [
    { title: 'Customer', share: 1.6, cell: ({ name }) => name },
    ...AGES.map(({ label }, age): Column<Debtor> => ({
      title: label.replace(' late', ''),
      alignEnd: true,
      cell: ({ byAge }) =>
        byAge[age] > 0 && (
          <Text variant="smallFigure" ink={age > 0 ? 'red' : 'ink'}>
            {money(byAge[age])}
          </Text>
        ),
    })),
    { title: 'Total', alignEnd: true, cell: total },
  ];

  return (
    <Screen title="Who owes what" subtitle={plural(all.length, 'customer')} back="/invoices" wide fixed>
      {(all.length >= SEARCH_FROM || typed !== '') && (
        <SearchBox placeholder="Customer's name" value={typed} onChangeText={setTyped} />
      )}
      <DataList
        items={found}
        loading={useFirstSync()}
        header={
          all.length > 0 &&
          typed === '' && (
            <>
              <DebtByAge {...debtOf(unpaid, today)} />
              <RowCard>
                <RemindersRow />
              </RowCard>
            </>
          )
        }
        columns={columns}
        row={(debtor) => (
          <Row
            title={debtor.name}
            detail={`${lateness(debtor.daysLate)} · ${plural(debtor.invoices, 'invoice')}`}
            end={total(debtor)}
          />
        )}
        onOpen={({ id }) => router.push(`/owed/${id}`)}
        empty={
          typed ? (
            <EmptyPanel
              icon="search-outline"
              title="Nobody matches"
              detail="No customer of that name owes anything."
            />
          ) : (
            <EmptyPanel
              icon="checkmark-done-outline"
              title="Nobody owes you anything"
              detail="Sent invoices show here until they are paid."
            />
          )
        }
      />
    </Screen>
  );
}
