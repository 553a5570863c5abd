import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageDetail } from '@/components/domain/messages/MessageDetail';
import { WithRecord } from '@/components/domain/WithRecord';

export default function Route(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="messages" id={id} title="Mail" back="/messages">
      {(message) => <MessageDetail message={message} />}
    </WithRecord>
  );
}
