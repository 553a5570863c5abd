import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../Icon';

/** A button inside a text box, at its end. */
export function BoxButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="size-target items-center justify-center rounded-field active:opacity-60"
    >
      <Icon name={icon} ink="muted" />
    </Pressable>
  );
}
