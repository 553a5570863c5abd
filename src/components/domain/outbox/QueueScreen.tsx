import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button, EmptyPanel, Notice, RowCard, Screen, Section, toast } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import { unsentIn } from '@/stores/outbox';
import { UnsentHours } from '../account/UnsentHours';
import { ChangeRow } from './ChangeRow';
import { RefusedCard } from './RefusedCard';
import { useWhen } from './useReader';

const ROWS_AT_A_TIME = 50;

export function QueueScreen(): ReactNode {
  const { outbox, records, connection, sync, discardUnreadable } = useWorkspace();
  const changes = useStore(outbox, (state) => state.changes);
  const unreadable = useStore(outbox, (state) => state.unreadable.length);
  const syncedAt = useStore(records, ({ progress }) => progress.syncedAt);
  const { online, ailing } = useStore(connection);
  const when = useWhen();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);

  const unsent = unsentIn({ changes });
  const refused = unsent.filter((change) => change.refused);
  const pending = unsent.filter((change) => !change.refused);
  const removeUnreadable = useAction(discardUnreadable);
  const sendNow = useAction(async () => {
    if (!(await sync())) toast.failed('That did not get through. Crewlark keeps trying.');
  });

  return (
    <Screen
      title="Waiting to send"
      subtitle={online && !ailing ? 'Connected' : syncedAt && `Last connected at ${when(syncedAt)}`}
      back="/more"
      footer={
        pending.length > 0 && (
          <Button
            kind="secondary"
            icon="refresh"
            label="Try sending now"
            busy={sendNow.busy}
            onPress={sendNow.run}
          />
        )
      }
    >
      {(!online || ailing) && (
        <Notice
          tone="amber"
          icon="cloud-offline"
          title={online ? 'The server is not answering' : 'You are offline'}
          detail={`Your changes are saved on this device. They will send in order when ${online ? 'it is back' : 'you reconnect'}.`}
        />
      )}
      {unreadable > 0 && (
        <Notice
          tone="red"
          title={`${plural(unreadable, 'saved change')} cannot be read`}
          detail="This device’s storage is damaged. Check your recent work, and enter again what is missing."
        >
          <Button kind="destructive" label="Remove" onPress={removeUnreadable.run} />
        </Notice>
      )}
      {refused.length > 0 && (
        <Section title="Needs a fix" aside={plural(refused.length, 'change')}>
          {refused.map((change) => (
            <RefusedCard key={change.id} change={change} />
          ))}
        </Section>
      )}
      {pending.length > 0 && (
        <Section title="Pending" aside={plural(pending.length, 'change')}>
          <RowCard>
            {pending.slice(0, rows).map((change) => (
              <ChangeRow key={change.id} change={change} />
            ))}
          </RowCard>
          {pending.length > rows && (
            <Button kind="plain" label="Show more" onPress={() => setRows(rows + ROWS_AT_A_TIME)} />
          )}
        </Section>
      )}
      {unsent.length + unreadable === 0 && (
        <EmptyPanel
          icon="cloud-done-outline"
          title="Everything has been sent"
          detail="What you do without a signal waits here, and sends by itself when you reconnect."
        />
      )}
      <UnsentHours />
    </Screen>
  );
}
