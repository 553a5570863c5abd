import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MergeScreen } from '@/components/domain/customers/MergeScreen';
import { WithRecord } from '@/components/domain/WithRecord';

export default function MergeCustomer(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="customers" id={id} title="Merge customers" back="/customers">
      {(customer) => <MergeScreen customer={customer} />}
    </WithRecord>
  );
}
