import type { ReactNode } from 'react';
import { Icon, Text, View } from '@/components/ui';
import { runningBreak } from '@/domain/time/breaks';
import { useFormat } from '@/hooks/useSession';
import { Timer } from './Timer';
import { useOpenEntry } from './useOpenEntry';

/** A footer's line with the running timer. Nothing while the member is clocked out. */
export function ClockedInLine(): ReactNode {
  const format = useFormat();
  const running = useOpenEntry();
  if (!running) return null;
  const onBreak = runningBreak(running);
  const doing = running.travel ? 'Travelling since' : 'Clocked in at';
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="stopwatch-outline" ink="muted" size="medium" />
      <Text ink="muted" className="flex-1">
        {onBreak ? 'On a break since' : doing} {format.time(onBreak?.start ?? running.clockIn)}
      </Text>
      <Timer running={running} variant="figure" />
    </View>
  );
}
