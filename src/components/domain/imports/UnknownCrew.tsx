import type { ReactNode } from 'react';
import { Button, Notice, toast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';

export function UnknownCrew({ names }: { names: string[] }): ReactNode {
  const { change } = useWorkspace();
  const add = useAction(async () => {
    for (const name of names) await change('createMember', { id: newId(), name });
    toast.done('Added. Set their wages under Team.');
  });
  if (names.length === 0) return null;
  return (
    <Notice tone="amber" title="Not on your team yet" detail={names.join(', ')}>
      <Button kind="secondary" label="Add to team" busy={add.busy} onPress={add.run} />
    </Notice>
  );
}
