import clsx from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { palette } from '@/theme/tokens';
import { View } from '../plain';

export interface TextBoxProps extends TextInputProps {
  /** What a screen reader says. */
  label: string;
  invalid?: boolean;
  disabled?: boolean;
  figure?: boolean;
  start?: ReactNode;
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

export const edgeClass = (focused: boolean, invalid?: boolean): string =>
  clsx(
    invalid ? 'border-red' : focused ? 'border-brand' : 'border-outline',
    focused && ['outline-1', invalid ? 'outline-red' : 'outline-brand'],
  );

/** The bare box that every typed field is made of. */
export function TextBox({
  label,
  invalid,
  disabled,
  figure,
  start,
  end,
  onFocus,
  onBlur,
  className,
  ...input
}: TextBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-field border',
        disabled ? 'bg-grey-fill' : 'bg-white',
        edgeClass(focused, invalid),
        className,
      )}
    >
      {start ? <View className="pl-3.5">{start}</View> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        aria-disabled={disabled}
        readOnly={disabled}
        placeholderTextColor={palette.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-w-0 flex-1 py-[10px] text-title text-ink outline-none',
          start ? 'pl-2' : 'pl-3.5',
          !end && 'pr-3.5',
          figure ? 'font-figure' : 'font-body',
          input.multiline ? 'min-h-22' : 'min-h-control',
        )}
      />
      {end}
    </View>
  );
}
