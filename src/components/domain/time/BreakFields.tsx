import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, FieldRow, TimeField, View } from '@/components/ui';
import type { Editor } from '@/hooks/useEditor';
import { useBusiness } from '@/hooks/useSession';
import type { WorkedValues } from './workedValues';

export function BreakFields({ form }: { form: Editor<WorkedValues> }): ReactNode {
  const { payroll } = useBusiness();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'breaks' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const name = fields.length > 1 ? `Break ${index + 1}` : 'Break';
        return (
          <View key={id}>
            <FieldRow>
              <TimeField
                form={form}
                name={`breaks.${index}.start`}
                label={`${name} from`}
                className="min-w-36 flex-1"
              />
              <TimeField
                form={form}
                name={`breaks.${index}.end`}
                label={`${name} until`}
                className="min-w-36 flex-1"
              />
            </FieldRow>
            <Button
              kind="plain"
              icon="close"
              label={`Remove ${name.toLowerCase()}`}
              onPress={() => remove(index)}
              className="self-end"
            />
          </View>
        );
      })}
      {payroll && (
        <Button
          kind="secondary"
          icon="cafe-outline"
          label="Add a break"
          onPress={() => append({ start: '', end: '' })}
        />
      )}
    </>
  );
}
