import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text, TextField, toast } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { goBack } from '@/utils/goBack';

interface ReasonSheetProps {
  title: string;
  message: string;
  action: string;
  /** What the toast says afterwards. */
  outcome: string;
  optional?: boolean;
  /** Where it leads afterwards, if the screen under it is done with. */
  back?: Href;
  save(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the reason behind a step that changes someone's pay. */
export function ReasonSheet({
  title,
  message,
  action,
  outcome,
  optional,
  back,
  save,
  onClose,
}: ReasonSheetProps): ReactNode {
  const form = useEditor({
    initial: { reason: '' },
    fieldFor: { editReason: 'reason' },
    guarded: false,
    save: ({ reason }) => save(reason),
    done() {
      onClose();
      toast.done(outcome);
      if (back) goBack(back);
    },
  });

  const buttons = (
    <View className="flex-row items-center gap-2.5">
      <Button kind="secondary" label="Keep" onPress={onClose} className="grow" />
      <Button
        kind="confirmDestructive"
        label={action}
        busy={form.busy}
        onPress={form.submit}
        className="shrink grow-2"
      />
    </View>
  );
  return (
    <Sheet title={title} dirty={form.dirty} onClose={onClose} footer={buttons}>
      <Text ink="muted">{message}</Text>
      <TextField form={form} name="reason" label="Reason" aside={optional ? 'Optional' : 'Required'} />
      <Notice tone="red" title={form.problem} />
    </Sheet>
  );
}
