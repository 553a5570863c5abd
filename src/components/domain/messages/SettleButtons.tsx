import type { ReactNode } from 'react';
import { Button, toast, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import type { Message } from '@contracts/messages';

const DONE = { dismissMessage: 'Dismissed', retryMessage: 'Sending again, if it still applies' };

/** For mail that was not delivered. */
export function SettleButtons({ messages, onDone }: { messages: Message[]; onDone?(): void }): ReactNode {
  const { change } = useWorkspace();
  const all = messages.length > 1 ? ' all' : '';
  const settle = useAction(async (operation: keyof typeof DONE) => {
    for (const { id } of messages) await change(operation, { id });
    toast.done(DONE[operation]);
    onDone?.();
  });
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2.5">
      {messages.some(({ state }) => state === 'failed') && (
        <Button
          kind="secondary"
          label={`Dismiss${all}`}
          onPress={() => settle.run('dismissMessage')}
          className="grow desk:grow-0"
        />
      )}
      <Button
        icon="refresh"
        label={`Try${all} again`}
        onPress={() => settle.run('retryMessage')}
        className="grow-2 desk:grow-0"
      />
    </View>
  );
}
