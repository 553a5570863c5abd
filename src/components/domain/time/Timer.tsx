import type { ReactNode } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';
import { MINUTE_MS } from '@/domain/calendar/days';
import { runningBreak } from '@/domain/time/breaks';
import { unpaidMinutes } from '@/domain/time/wages';
import { useNow } from '@/hooks/useNow';
import type { Instant } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';

/** The break so far, or else the paid time. */
function elapsedMs(running: TimeEntry, now: Instant): number {
  const since = (start: Instant): number => Date.parse(now) - Date.parse(start);
  const onBreak = runningBreak(running);
  return onBreak ? since(onBreak.start) : since(running.clockIn) - unpaidMinutes(running, now) * MINUTE_MS;
}

/** Worked out from the entry at each tick, so it survives a restart. Without one it stands at zero. */
export function Timer({ running, ...text }: TextProps & { running?: TimeEntry }): ReactNode {
  const now = useNow(1_000);
  const seconds = running ? Math.max(0, Math.ceil(elapsedMs(running, now) / 1_000)) : 0;
  return (
    <Text role="timer" {...text}>
      {[seconds / 3_600, (seconds / 60) % 60, seconds % 60]
        .map((part) => String(Math.floor(part)).padStart(2, '0'))
        .join(':')}
    </Text>
  );
}
