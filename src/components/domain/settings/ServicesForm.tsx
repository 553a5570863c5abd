import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Notice, SaveFooter, Screen, TextField } from '@/components/ui';
import { BoxButton } from '@/components/ui/fields/BoxButton';
import { useBusiness } from '@/hooks/useSession';
import { LIMITS } from '@contracts/limits';
import { useBusinessEditor } from './useBusinessEditor';

const FIELD_FOR = Object.fromEntries(
  Array.from({ length: LIMITS.serviceTypes }, (_, index) => [
    `serviceTypes.${index}`,
    `services.${index}.name` as const,
  ]),
);

export function ServicesForm(): ReactNode {
  const form = useBusinessEditor(
    { services: useBusiness().serviceTypes.map((name) => ({ name })) },
    ({ services }) => ({ serviceTypes: services.map(({ name }) => name) }),
    FIELD_FOR,
  );
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'services' });

  return (
    <Screen
      title="Services"
      subtitle="Offered on your booking form and on jobs"
      back="/settings"
      footer={<SaveFooter form={form} label="Save services" />}
    >
      {fields.length === 0 && (
        <Notice
          tone="blue"
          title="No services yet"
          detail="Without any, the booking form does not ask for one."
        />
      )}
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          form={form}
          name={`services.${index}.name`}
          label={`Service ${index + 1}`}
          end={
            <BoxButton
              icon="trash-outline"
              label={`Remove service ${index + 1}`}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      <Button
        kind="secondary"
        icon="add"
        label="Add a service"
        onPress={() => append({ name: '' })}
        className="mt-2"
      />
    </Screen>
  );
}
