import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import {
  AddButton,
  Avatar,
  Button,
  type Column,
  DataList,
  EmptyPanel,
  RoundButton,
  Row,
  Screen,
  SearchBox,
  Text,
  View,
} from '@/components/ui';
import { owedByCustomer } from '@/domain/customers/balances';
import { UNPAID } from '@/domain/invoices/status';
import { plural } from '@/domain/text/words';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useSearch } from '@/hooks/useSearch';
import { useFormat } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import { useFirstSync } from '../dashboard/useFirstSync';
import { UnsentPill } from '../outbox/Unsent';
import { inNameOrder, searchTextOf } from './directory';

const COLUMNS: Column<Customer>[] = [
  { title: 'Name', share: 3, cell: ({ name }) => name },
  { title: 'Phone', share: 2, cell: ({ phone }) => phone },
  { title: 'Email', share: 3, cell: ({ email }) => email },
  { title: 'Address', share: 4, cell: ({ address }) => address },
];

const addCustomer = (): void => router.push('/customers/new');

export function CustomerList(): ReactNode {
  const { money } = useFormat();
  const firstSync = useFirstSync();
  const sorted = inNameOrder(useTable('customers'));
  const [typed, setTyped] = useState('');
  const found = useSearch(sorted, searchTextOf, typed);
  const unpaid = useRecords('invoices', { status: { in: UNPAID } });
  const owed = useMemo(() => owedByCustomer(unpaid), [unpaid]);

  const standing = ({ id }: Customer, words = ''): ReactNode => (
    <View className="items-end gap-0.5">
      {owed.has(id) && <Text variant="labelFigure">{money(owed.get(id)!)}</Text>}
      {owed.has(id) && words ? (
        <Text variant="small" ink="muted">
          {words}
        </Text>
      ) : null}
      <UnsentPill id={id} />
    </View>
  );

  return (
    <Screen
      title="Customers"
      subtitle={plural(sorted.length, 'customer')}
      back="/more"
      wide
      fixed
      actions={
        <>
          <RoundButton icon="cloud-upload-outline" label="Import" onPress={() => router.push('/imports')} />
          <AddButton label="New customer" onPress={addCustomer} />
        </>
      }
    >
      <SearchBox placeholder="Name, email, phone or address" value={typed} onChangeText={setTyped} />
      <DataList
        items={found}
        loading={firstSync}
        columns={[...COLUMNS, { title: 'Unpaid', share: 2, alignEnd: true, cell: standing }]}
        row={(customer) => (
          <Row
            lead={<Avatar name={customer.name} />}
            title={customer.name}
            detail={customer.address ?? customer.phone ?? customer.email}
            end={standing(customer, 'unpaid')}
          />
        )}
        onOpen={({ id }) => router.push(`/customers/${id}`)}
        empty={
          typed ? (
            <EmptyPanel
              icon="search-outline"
              title="Nobody matches"
              detail="Try another part of the name, email, phone or address."
            />
          ) : (
            <EmptyPanel
              icon="people-outline"
              title="No customers yet"
              detail="Add one yourself, or accept a booking request."
            >
              <Button icon="person-add-outline" label="Add a customer" onPress={addCustomer} />
              <Button
                kind="secondary"
                icon="cloud-upload-outline"
                label="Import from a file"
                onPress={() => router.push('/imports/customers')}
              />
            </EmptyPanel>
          )
        }
      />
    </Screen>
  );
}
