import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AcceptRequest } from '@/components/domain/jobs/form/AcceptRequest';
import { WithRecord } from '@/components/domain/WithRecord';

export default function AcceptRequestRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="requests" id={id} title="New job" back="/requests">
      {(request) => <AcceptRequest request={request} />}
    </WithRecord>
  );
}
