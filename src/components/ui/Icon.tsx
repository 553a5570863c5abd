import Ionicons from '@expo/vector-icons/Ionicons';
import clsx from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/theme/tokens';
import { type Ink, TINT_CLASS, type Tone } from '@/theme/tones';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const SIZES = { small: 14, medium: 18, regular: 20, large: 24, huge: 40 };

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: keyof typeof SIZES;
}

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name, ink = 'blue', size = 'regular' }: IconProps): ReactNode {
  return <Ionicons name={name} size={SIZES[size]} color={palette[ink]} aria-hidden />;
}

/** An icon on a tinted square, at the head of a row. */
export function IconTile({ name, tone = 'blue' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={clsx('size-9.5 items-center justify-center rounded-tile', TINT_CLASS[tone])}>
      <Icon name={name} ink={tone} />
    </View>
  );
}
