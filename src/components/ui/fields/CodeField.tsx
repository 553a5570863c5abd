import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native';
import { View } from '../plain';
import { Text } from '../Text';
import { FieldFrame, type FieldProps, useField } from './FieldFrame';
import { edgeClass } from './TextBox';

interface CodeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  digits: number;
  onFilled(): void;
}

/** A box a digit, under one unseen input, so that pasting and autofill work. */
export function CodeField<Values extends FieldValues>(props: CodeFieldProps<Values>): ReactNode {
  const { label, digits, onFilled } = props;
  const { value, error, set, register } = useField<string, Values>(props);
  const [focused, setFocused] = useState(false);
  const caretAt = focused ? Math.min(value.length, digits - 1) : undefined;

  function type(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, digits);
    set(code);
    if (code.length === digits && code !== value) onFilled();
  }

  return (
    <FieldFrame {...props} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: digits }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'min-h-15 flex-1 items-center justify-center rounded-field border bg-white',
                edgeClass(index === caretAt, Boolean(error)),
              )}
            >
              <Text variant="total">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={register}
          aria-label={label}
          value={value}
          onChangeText={type}
          onSubmitEditing={onFilled}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          className="absolute inset-0 text-title text-transparent opacity-5 outline-none"
        />
      </View>
    </FieldFrame>
  );
}
