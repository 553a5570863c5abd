import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import {
  AddButton,
  Avatar,
  Button,
  type Column,
  DataList,
  EmptyPanel,
  Row,
  Screen,
  SearchBox,
} from '@/components/ui';
import { customerRules } from '@/domain/customers/kind';
import { searchFor } from '@/domain/text/search';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import type { Customer } from '@contracts/customers';
import { UnsentPill } from '../outbox/Unsent';

const COLUMNS: Column<Customer>[] = [
  { title: 'Name', share: 3, cell: ({ name }) => name },
  { title: 'Phone', share: 2, cell: ({ phone }) => phone },
  { title: 'Email', share: 3, cell: ({ email }) => email },
  { title: 'Address', share: 4, cell: ({ address }) => address },
  { title: '', alignEnd: true, cell: ({ id }) => <UnsentPill id={id} /> },
];

const addCustomer = (): void => router.push('/customers/new');

export function CustomerList(): ReactNode {
  const customers = useList('customers', {});
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const indexed = useMemo(
    () =>
      customers.records
        .map((customer) => ({ customer, text: customerRules.searchText!(customer) }))
        .sort((a, b) => (a.text < b.text ? -1 : 1)),
    [customers.records],
  );
  const found = useMemo(() => {
    const matches = searchFor(search);
    return indexed.filter(({ text }) => matches(text)).map(({ customer }) => customer);
  }, [indexed, search]);

  return (
    <Screen
      title="Customers"
      subtitle={plural(indexed.length, 'customer')}
      back="/more"
      wide
      fixed
      actions={<AddButton label="New customer" onPress={addCustomer} />}
    >
      <SearchBox placeholder="Name, email, phone or address" value={typed} onChangeText={setTyped} />
      <DataList
        items={found}
        loading={customers}
        columns={COLUMNS}
        row={({ id, name, address, phone, email }) => (
          <Row
            lead={<Avatar name={name} />}
            title={name}
            detail={address ?? phone ?? email}
            end={<UnsentPill id={id} />}
          />
        )}
        onOpen={({ id }) => router.push(`/customers/${id}`)}
        empty={
          search ? (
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
            </EmptyPanel>
          )
        }
      />
    </Screen>
  );
}
