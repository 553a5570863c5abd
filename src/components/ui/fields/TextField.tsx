import { type ReactNode, useId } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps, useField } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & Omit<TextBoxProps, 'label'>;

/** Its value is text. Pass `value` and `onChangeText` to show or store it in another form. */
export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { form: _form, name: _name, label, aside, hint, className, ...input } = props;
  const { value, error, set, register } = useField<string, Values>(props);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <FieldFrame {...{ label, aside, hint, className, error, noteId }}>
      <TextBox
        ref={register}
        label={label}
        invalid={Boolean(error)}
        // A browser's screen reader follows the first, and a phone's reads the second.
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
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
