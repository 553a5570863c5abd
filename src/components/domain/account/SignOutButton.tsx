import type { ReactNode } from 'react';
import { Button, confirm } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { unsentIn } from '@/stores/outbox';

export function SignOutButton(): ReactNode {
  const { outbox } = useWorkspace();
  const signOut = useAction(async () => {
    const unsent = unsentIn(outbox.getState()).length;
    const question = {
      title: `${plural(unsent, 'change has', 'changes have')} not been sent`,
      message:
        'Unsent changes stay on this device, and are sent when you next sign in here. Until then nobody else sees them.',
      action: 'Sign out',
      cancel: 'Stay',
    };
    if (unsent === 0 || (await confirm(question))) await crewlark.signOut();
  });
  return <Button kind="destructive" icon="log-out-outline" label="Sign out" onPress={signOut.run} />;
}
