import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps, useField } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & Omit<TextBoxProps, 'label'>;

/** Its value is text. Pass `value` and `onChangeText` to show or store it in another form. */
export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { form: _form, name: _name, label, aside, hint, className, ...input } = props;
  const { value, error, set, register } = useField<string, Values>(props);
  return (
    <FieldFrame {...{ label, aside, hint, className, error }}>
      <TextBox
        ref={register}
        label={label}
        invalid={Boolean(error)}
        value={value}
        onChangeText={set}
        {...input}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
