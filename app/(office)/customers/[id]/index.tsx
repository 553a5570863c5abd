import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CustomerDetail } from '@/components/domain/customers/CustomerDetail';
import { WithRecord } from '@/components/domain/WithRecord';

export default function CustomerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="customers" id={id} title="Customer" back="/customers">
      {(customer) => <CustomerDetail customer={customer} />}
    </WithRecord>
  );
}
