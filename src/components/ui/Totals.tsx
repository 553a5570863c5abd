import type { ReactNode } from 'react';
import { View } from './plain';
import { Text } from './Text';

interface SumProps {
  label: string;
  value: string;
}

export function SumLine({ label, value }: SumProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="small" ink="muted" className="shrink">
        {label}
      </Text>
      <Text variant="smallFigure">{value}</Text>
    </View>
  );
}

/** The green total of a pinned footer. */
export function TotalLine({ label, value, detail }: SumProps & { detail?: string }): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <View className="shrink">
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="total" ink="green" className="shrink-0">
        {value}
      </Text>
    </View>
  );
}
