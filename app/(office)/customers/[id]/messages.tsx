import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CustomerMessages } from '@/components/domain/messages/CustomerMessages';
import { WithRecord } from '@/components/domain/WithRecord';

export default function Route(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="customers" id={id} title="Messages" back="/customers">
      {(customer) => <CustomerMessages customer={customer} />}
    </WithRecord>
  );
}
