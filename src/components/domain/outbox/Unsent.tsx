import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice, Pill } from '@/components/ui';
import { useUnsentChange } from '@/hooks/useRecords';
import { useOnline } from '@/hooks/useSession';
import { SENDING_STATUS } from '../statuses';

/** On a record's row: that a change to it was refused, or waits for a connection. */
export function UnsentPill({ id }: { id: string }): ReactNode {
  const change = useUnsentChange(id);
  const online = useOnline();
  if (!change || (online && !change.refused)) return null;
  return <Pill {...SENDING_STATUS[change.refused ? 'refused' : 'waiting']} />;
}

/** On a record's screen: why the server refused a change to it. */
export function RefusedNotice({ id }: { id: string }): ReactNode {
  const refused = useUnsentChange(id)?.refused;
  return (
    <Notice tone="red" title={refused && 'A change was not saved'} detail={refused?.message}>
      <Button kind="secondary" label="Review" onPress={() => router.push('/unsent')} />
    </Notice>
  );
}
