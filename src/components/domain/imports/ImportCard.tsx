import type { ReactNode } from 'react';
import { Button, Card, confirm, Pill, type Status, Text, toast, useWhyOffline, View } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { type Import, importEndpoints } from '@contracts/imports';
import { SUBJECTS } from './subjects';

const UNDO_TIMEOUT_MS = 600_000;

const STATUS: Record<Import['status'], Status> = {
  running: { label: 'Importing', icon: 'sync', tone: 'amber' },
  stopped: { label: 'Stopped', icon: 'alert-circle', tone: 'red' },
  done: { label: 'Imported', icon: 'checkmark-circle', tone: 'green' },
  undone: { label: 'Undone', icon: 'arrow-undo', tone: 'grey' },
};

function footnoteOf({ status, planned, created, spared, subject }: Import): string | undefined {
  const { noun } = SUBJECTS[subject];
  if (status === 'running') return `${planned - created} to go.`;
  if (status === 'stopped') return `Import the file again for the other ${plural(planned - created, noun)}.`;
  return spared > 0 ? `Undo kept ${plural(spared, noun)} that had been used.` : undefined;
}

/** One import, with its Undo. */
export function ImportCard({ record }: { record: Import }): ReactNode {
  const { id, subject, fileName, status, created, spared, createdAt } = record;
  const { noun, undoing } = SUBJECTS[subject];
  const { ask } = useWorkspace();
  const offline = useWhyOffline();
  const when = useFormat().moment(createdAt, useToday());
  const footnote = footnoteOf(record);

  const undo = useAction(async () => {
    if (!(await confirm({ title: 'Undo this import?', message: undoing, action: 'Undo import' }))) return;
    await ask(importEndpoints.undo, { id }, { timeoutMs: UNDO_TIMEOUT_MS });
    toast.done('Import undone');
  });

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{plural(created, noun)}</Text>
        <Pill {...STATUS[status]} />
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="min-w-40 flex-1">
          <Text variant="small" ink="muted" numberOfLines={1}>
            {fileName}
          </Text>
          <Text variant="small" ink="muted">
            {when}
          </Text>
          {footnote ? <Text variant="small">{footnote}</Text> : null}
        </View>
        {status !== 'running' && (status !== 'undone' || spared > 0) && (
          <Button
            kind="destructive"
            label={status === 'undone' ? 'Undo the rest' : 'Undo'}
            busy={undo.busy}
            whyNot={offline}
            onPress={undo.run}
          />
        )}
      </View>
    </Card>
  );
}
