import type { FieldValues, Path } from 'react-hook-form';
import { toast } from '@/components/ui';
import type { OperationArgs } from '@/domain/operations';
import { patchBetween } from '@/domain/records/patch';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';

/** A form for some of the business's fields. It sends only those that were changed. */
export function useBusinessEditor<Values extends FieldValues>(
  initial: Values,
  toFields: (values: Values) => OperationArgs<'updateBusiness'>,
  fieldFor?: Record<string, Path<Values>>,
): Editor<Values> {
  const { change } = useWorkspace();
  return useEditor({
    initial,
    fieldFor,
    save: (values, before) => change('updateBusiness', patchBetween(toFields(before), toFields(values))),
    done() {
      toast.done('Settings saved');
      goBack('/settings');
    },
  });
}
