import clsx from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useLingering } from '@/hooks/useLingering';
import { palette } from '@/theme/tokens';
import type { Ink } from '@/theme/tones';
import { BrandGradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { View } from './plain';
import { Text } from './Text';

const KINDS = {
  primary: { box: 'min-h-primary bg-blue', ink: 'white' },
  secondary: { box: 'min-h-control border border-brand bg-white', ink: 'blue' },
  destructive: { box: 'min-h-control border border-red bg-white', ink: 'red' },
  /** Solid red belongs in the confirming sheet only. */
  confirmDestructive: { box: 'min-h-primary bg-red', ink: 'white' },
  plain: { box: 'min-h-target', ink: 'blue' },
} satisfies Record<string, { box: string; ink: Ink }>;

/** A spinner that flashes makes a quick action look slow. */
const SPINNER_AFTER_MS = 600;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  large?: boolean;
  busy?: boolean;
  /** Disables the button, and is shown under it. */
  whyNot?: string | false;
  /** For its place in a row, like `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  large,
  busy,
  whyNot,
  className,
}: ButtonProps): ReactNode {
  const slow = useLingering(Boolean(busy), SPINNER_AFTER_MS);
  const ink = whyNot ? 'grey' : KINDS[kind].ink;
  return (
    <View className={clsx('gap-1', className)}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={Boolean(whyNot) || busy}
        onPress={() => onPress()}
        className={clsx(
          'justify-center overflow-hidden rounded-full px-gutter active:opacity-75',
          large ? 'py-5' : 'py-2',
          whyNot ? 'min-h-control border border-grey-edge bg-grey-fill' : KINDS[kind].box,
        )}
      >
        {kind === 'primary' && !whyNot && <BrandGradient />}
        <View className="flex-row items-center justify-center gap-2">
          {slow ? (
            <ActivityIndicator color={palette[ink]} aria-hidden />
          ) : (
            icon && <Icon name={icon} ink={ink} size={large ? 'large' : 'medium'} />
          )}
          <Text variant={large ? 'heading' : 'strong'} ink={ink} className="shrink text-center">
            {label}
          </Text>
        </View>
      </Pressable>
      {whyNot ? (
        <Text variant="small" ink="grey" className="text-center">
          {whyNot}
        </Text>
      ) : null}
    </View>
  );
}

interface RoundButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  primary?: boolean;
}

export function RoundButton({ icon, label, onPress, primary }: RoundButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'size-target items-center justify-center overflow-hidden rounded-full active:opacity-60',
        !primary && 'border border-line bg-white',
      )}
    >
      {primary && <BrandGradient />}
      <View>
        <Icon name={icon} ink={primary ? 'white' : 'blue'} />
      </View>
    </Pressable>
  );
}
