import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, TextField, useField } from '@/components/ui';
import { tasksIn } from '@/domain/services/defaults';
import { plural } from '@/domain/text/words';
import { MOST_TASKS } from '@contracts/services';

/** For a form's `fieldFor`: the refusal of any one task goes under the whole list. */
export const TASK_FIELDS = Object.fromEntries(
  Array.from({ length: MOST_TASKS }, (_, index) => [`checklist.${index}`, 'checklist' as const]),
);

/** Its value is text with a task a line, so that a list can be pasted and reordered. */
export function ChecklistField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const frame = { ...props, label: 'Checklist' };
  const { value } = useField<string, Values>(frame);
  const { length } = tasksIn(value);
  return (
    <TextField
      {...frame}
      aside={length > 0 ? plural(length, 'task') : 'Optional'}
      hint="One task a line. The crew ticks them off."
      placeholder={'Kitchen counters and sink\nVacuum and mop floors'}
      multiline
      numberOfLines={Math.min(value.split('\n').length + 1, 12)}
    />
  );
}
