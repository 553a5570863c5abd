import clsx from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconName, Text } from '@/components/ui';
import { palette } from '@/theme/tokens';

interface WellProps {
  label: string;
  icon: IconName;
  busy: boolean;
  onPress(): void;
  className: string;
}

/** The dashed place where a file goes. */
export function Well({ label, icon, busy, onPress, className }: WellProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center gap-0.5 rounded-field border border-dashed border-brand bg-soft p-1 hover:bg-blue-fill active:opacity-60',
        className,
      )}
    >
      {busy ? <ActivityIndicator color={palette.brand} aria-hidden /> : <Icon name={icon} size="large" />}
      <Text variant="label" ink="blue" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
