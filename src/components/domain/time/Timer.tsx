import type { ReactNode } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import type { Instant } from '@contracts/stored';

/** Worked out from the clock-in at each tick, so it survives a restart. Without one it stands at zero. */
export function Timer({ since, ...text }: TextProps & { since?: Instant }): ReactNode {
  const now = useNow(1_000);
  const seconds = Math.max(0, Math.ceil((Date.parse(now) - Date.parse(since ?? now)) / 1_000));
  return (
    <Text role="timer" {...text}>
      {[seconds / 3_600, (seconds / 60) % 60, seconds % 60]
        .map((part) => String(Math.floor(part)).padStart(2, '0'))
        .join(':')}
    </Text>
  );
}
