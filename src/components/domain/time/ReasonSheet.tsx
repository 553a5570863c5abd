import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { FormSheet, Text, TextField, toast } from '@/components/ui';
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

  return (
    <FormSheet form={form} title={title} label={action} kind="confirmDestructive" onClose={onClose}>
      <Text ink="muted">{message}</Text>
      <TextField form={form} name="reason" label="Reason" aside={optional ? 'Optional' : 'Required'} />
    </FormSheet>
  );
}
