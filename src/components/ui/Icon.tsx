import Ionicons from '@expo/vector-icons/Ionicons';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { type Ink, INK_CLASS, TINT_CLASS, type Tone } from '@/theme/tones';
import { PlainText, View } from './plain';

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZES = {
  small: 'text-[14px]',
  medium: 'text-[18px]',
  regular: 'text-[20px]',
  large: 'text-[24px]',
  huge: 'text-[40px]',
};

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: keyof typeof SIZES;
}

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name, ink = 'blue', size = 'regular' }: IconProps): ReactNode {
  return (
    <PlainText
      aria-hidden
      allowFontScaling={false}
      className={clsx('font-icon select-none', SIZES[size], INK_CLASS[ink])}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
    </PlainText>
  );
}

/** An icon on a tinted square, at the head of a row. */
export function IconTile({ name, tone = 'blue' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={clsx('size-[38px] items-center justify-center rounded-tile', TINT_CLASS[tone])}>
      <Icon name={name} ink={tone} />
    </View>
  );
}
