import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Ink } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { View } from './plain';
import { Text } from './Text';

interface MetricProps {
  label: string;
  value: string;
  icon?: IconName;
  /** Money and hours are set in Space Mono. */
  figure?: boolean;
  ink?: Ink;
  onPress?(): void;
}

export function Metric({ label, value, icon, figure, ink, onPress }: MetricProps): ReactNode {
  const box =
    'min-w-[48%] max-w-full grow justify-between gap-1 rounded-metric border border-line bg-white p-[12px] desk:min-w-[23%]';
  const content = (
    <>
      <View className="flex-row items-start justify-between gap-1">
        <Text variant="small" ink="muted" className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} ink="brand" size="medium" />}
      </View>
      <Text variant={figure ? 'metricFigure' : 'heading'} ink={ink}>
        {value}
      </Text>
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      className={`${box} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

/** Two to a row on a phone, four on a desk. */
export function MetricGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-[10px]">{children}</View>;
}
