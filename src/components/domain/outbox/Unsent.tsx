import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui';
import { useLingering } from '@/hooks/useLingering';
import { useUnsentChange } from '@/hooks/useRecords';
import { useOnline } from '@/hooks/useSession';
import { SENDING_STATUS } from '../statuses';
import { RefusedCard } from './RefusedCard';

/** On a record's row: that a change to it was refused, or is waiting. */
export function UnsentPill({ id }: { id: string }): ReactNode {
  const change = useUnsentChange(id);
  const online = useOnline();
  const lingering = useLingering(change !== undefined);
  if (!change || (online && !lingering && !change.refused)) return null;
  return <Pill {...SENDING_STATUS[change.refused ? 'refused' : 'waiting']} />;
}

/** On a record's screen: why the server refused a change to it, with Fix and Discard. */
export function RefusedNotice({ id }: { id: string }): ReactNode {
  const change = useUnsentChange(id);
  // A form that was opened to fix it says why itself.
  const { fix } = useLocalSearchParams();
  return change?.refused && change.id !== fix ? <RefusedCard key={change.id} change={change} /> : null;
}
