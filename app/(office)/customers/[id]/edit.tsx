import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CustomerForm } from '@/components/domain/customers/CustomerForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function EditCustomerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="customers" id={id} title="Edit customer" back="/customers">
      {(customer) => <CustomerForm customer={customer} />}
    </WithRecord>
  );
}
