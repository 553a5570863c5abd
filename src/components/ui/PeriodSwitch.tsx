import type { ReactNode } from 'react';
import { RoundButton } from './Button';
import { View } from './plain';
import { Text } from './Text';

interface PeriodSwitchProps {
  title: string;
  detail?: string;
  /** For screen readers: "Previous week". */
  unit: string;
  onStep(direction: -1 | 1): void;
}

export function PeriodSwitch({ title, detail, unit, onStep }: PeriodSwitchProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <RoundButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <View aria-live="polite" className="shrink items-center">
        <Text variant="strong" className="text-center">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" ink="grey">
            {detail}
          </Text>
        ) : null}
      </View>
      <RoundButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}
