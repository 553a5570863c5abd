import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { View } from './plain';

interface ToggleProps {
  /** What a screen reader says. */
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** A setting that takes effect at once. React Native's own switch is too small a target in a browser. */
export function Toggle({ label, on, onChange }: ToggleProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="min-h-target justify-center rounded-full active:opacity-70"
    >
      <View
        className={clsx('w-13 rounded-full p-[3px]', on ? 'items-end bg-blue' : 'items-start bg-outline')}
      >
        <View className="size-6 items-center justify-center rounded-full bg-white">
          {on && <Icon name="checkmark" size="small" />}
        </View>
      </View>
    </Pressable>
  );
}
