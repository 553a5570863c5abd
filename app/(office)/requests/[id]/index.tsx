import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequestDetail } from '@/components/domain/requests/RequestDetail';
import { WithRecord } from '@/components/domain/WithRecord';

export default function RequestRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="requests" id={id} title="Booking request" back="/requests">
      {(request) => <RequestDetail request={request} />}
    </WithRecord>
  );
}
