import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceChip, ChoiceRow } from '../Choice';
import { FieldFrame, type FieldProps, useField } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: { value: string | number; label: string }[];
}

/** One of a few, all in sight. */
export function ChoiceField<Values extends FieldValues>(props: ChoiceFieldProps<Values>): ReactNode {
  const { value: chosen, error, set } = useField<string | number, Values>(props);
  return (
    <FieldFrame {...props} error={error}>
      <ChoiceRow label={props.label}>
        {props.options.map(({ value, label }) => (
          <ChoiceChip
            key={value}
            label={label}
            selected={value === chosen}
            icon={value === chosen ? 'checkmark-circle' : undefined}
            onPress={() => set(value)}
          />
        ))}
      </ChoiceRow>
    </FieldFrame>
  );
}
