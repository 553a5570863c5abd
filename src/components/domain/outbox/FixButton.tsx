import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import type { Change } from '@/stores/outbox';
import { brokenLinks, withoutRefusedFile } from '@/stores/revisions';
import { FixSheet, typedFields } from './FixSheet';

/** Opens the form that the change came from, or else a sheet of its fields. With neither, it tries again. */
export function FixButton({ change, editable }: { change: Change; editable: boolean }): ReactNode {
  const { revise } = useWorkspace();
  const [fixing, setFixing] = useState(false);
  const { form } = change;
  const otherFiles = withoutRefusedFile(change);
  const resend = useAction(() => revise(change, otherFiles ?? change.input, form));

  if (otherFiles || !editable || !(form || [...typedFields(change), ...brokenLinks(change)].length > 0)) {
    const label = otherFiles ? 'Send without that file' : 'Try again';
    return (
      <Button
        label={label}
        icon="refresh"
        busy={resend.busy}
        onPress={resend.run}
        className="shrink grow-2"
      />
    );
  }

  const fix = form
    ? () => router.push({ pathname: form.pathname, params: { ...form.params, fix: change.id } })
    : () => setFixing(true);
  return (
    <>
      <Button label="Fix" icon="create-outline" onPress={fix} className="grow-2" />
      {fixing && <FixSheet change={change} onClose={() => setFixing(false)} />}
    </>
  );
}
