import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps, useField } from './FieldFrame';
import { SelectBox, type SelectBoxProps } from './SelectBox';

type SelectFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<SelectBoxProps, 'options' | 'placeholder' | 'create'> & {
    /** After the value has been set. */
    onChosen?(value: string): void;
  };

export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>): ReactNode {
  const { label, options, placeholder, create, onChosen } = props;
  const { value, error, set, register } = useField<string, Values>(props);
  return (
    <FieldFrame {...props} error={error} ref={register}>
      <SelectBox
        {...{ label, options, placeholder, create, value }}
        invalid={Boolean(error)}
        onChange={(chosen) => {
          set(chosen);
          onChosen?.(chosen);
        }}
      />
    </FieldFrame>
  );
}
