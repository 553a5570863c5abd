import clsx from 'clsx';
import type { ReactNode } from 'react';
import { TINT_CLASS, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { View } from './plain';
import { Text } from './Text';

/** A status is always all three, so that colour never carries it alone. */
export interface Status {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Pill({ label, icon, tone }: Status): ReactNode {
  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full border px-2 py-0.5', TINT_CLASS[tone])}>
      <Icon name={icon} ink={tone} size="small" />
      <Text variant="tag" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

export function CountDot({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="min-h-[20px] min-w-[20px] items-center justify-center rounded-full bg-brand px-1">
      <Text variant="currentTab" ink="white" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
