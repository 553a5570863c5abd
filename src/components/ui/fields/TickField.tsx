import clsx from 'clsx';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable } from 'react-native';
import { Icon } from '../Icon';
import { View } from '../plain';
import { Text } from '../Text';
import { type FieldProps, useField } from './FieldFrame';

interface TickBoxProps {
  label: string;
  hint?: string;
  error?: string;
  /** `mixed` stands for several, of which some are ticked. */
  value: boolean | 'mixed';
  /** The box alone, with its label for screen readers. */
  bare?: boolean;
  set(value: boolean): void;
}

export function TickBox({ label, hint, error, value, bare, set }: TickBoxProps): ReactNode {
  const note = error ?? hint;
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => set(value !== true)}
      className="min-h-target min-w-target flex-row items-center gap-3 active:opacity-60"
    >
      <View
        className={clsx(
          'size-6.5 items-center justify-center rounded-lg border',
          value ? 'border-green bg-green' : 'border-outline bg-white',
        )}
      >
        {value && <Icon name={value === true ? 'checkmark' : 'remove'} ink="white" size="medium" />}
      </View>
      {!bare && (
        <View className="flex-1">
          <Text variant="value">{label}</Text>
          {note ? (
            <Text variant="small" ink={error ? 'red' : 'grey'}>
              {note}
            </Text>
          ) : null}
        </View>
      )}
    </Pressable>
  );
}

export function TickField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <TickBox label={props.label} hint={props.hint} {...useField<boolean, Values>(props)} />;
}
