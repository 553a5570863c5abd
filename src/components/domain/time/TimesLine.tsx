import type { ReactNode } from 'react';
import { Pill, type Status, Text, View } from '@/components/ui';
import { useFormat } from '@/hooks/useSession';
import type { TimeClaim, TimeEntry } from '@contracts/time';
import { UnsentPill } from '../outbox/Unsent';
import { timesOf } from './wording';

export function TimesLine({
  worked,
  statuses,
}: {
  worked: TimeEntry | TimeClaim;
  statuses: Status[];
}): ReactNode {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      <Text variant="small" ink="muted" className="shrink grow">
        {timesOf(worked, format)}
      </Text>
      {statuses.map((status) => (
        <Pill key={status.label} {...status} />
      ))}
      <UnsentPill id={worked.id} />
    </View>
  );
}
