/** Fixes a change that was typed in a sheet, which has no address to go back to. */
import type { ReactNode } from 'react';
import {
  DateField,
  EmailField,
  MoneyField,
  Notice,
  PhoneField,
  SaveFooter,
  Sheet,
  TextField,
  toast,
} from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import type { Change } from '@/stores/outbox';
import { brokenLinks } from '@/stores/revisions';
import { labelOf } from './describe';

const FIELDS = [
  { names: /Minor$/, Field: MoneyField },
  { names: /^receivedOn$|Date$/, Field: DateField },
  { names: /^email$/, Field: EmailField },
  { names: /^phone$/, Field: PhoneField },
  { names: /^(name|title|address|notes?|reason|editReason)$/, Field: TextField },
];

export const typedFields = ({ input }: Change): string[] =>
  Object.keys(input).filter((name) => FIELDS.some(({ names }) => names.test(name)));

export function FixSheet({ change, onClose }: { change: Change; onClose(): void }): ReactNode {
  const { revise } = useWorkspace();
  const fields = typedFields(change);
  const dropped = brokenLinks(change);
  const form = useEditor({
    initial: Object.fromEntries(fields.map((name) => [name, change.input[name] ?? ''])),
    guarded: false,
    save: (values) =>
      revise(change, {
        ...change.input,
        ...values,
        ...Object.fromEntries(dropped.map((name) => [name, undefined])),
      }),
    done() {
      toast.done('Change saved');
      onClose();
    },
  });

  return (
    <Sheet
      title="Fix this change"
      dirty={form.dirty}
      onClose={onClose}
      footer={<SaveFooter form={form} label="Save change" />}
    >
      <Notice
        tone="amber"
        title={change.refused?.message}
        detail={dropped
          .map((name) => `It will be saved without its ${labelOf(name).toLowerCase()}.`)
          .join(' ')}
      />
      {fields.map((name) => {
        const { Field } = FIELDS.find(({ names }) => names.test(name))!;
        return <Field key={name} form={form} name={name} label={labelOf(name)} />;
      })}
    </Sheet>
  );
}
