import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill, Text } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { TimeClaim } from '@contracts/time';
import { UnsentPill } from '../outbox/Unsent';
import { useTaskName } from './tasks';
import { claimStatus, timesOf } from './wording';

/** Times that are not an entry: where they came from, and what an admin has said of them. */
export function ClaimSummary({ claim }: { claim: TimeClaim }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const nameOf = useTaskName();
  const members = useTable('members');
  const { id, day, reason, decidedBy, declineReason } = claim;
  const status = claimStatus(claim);

  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {format.relativeDay(day, today)} · {nameOf(claim)}
          </Text>
          <Text variant="small" ink="muted">
            {timesOf(claim, format)}
          </Text>
        </View>
        <View className="items-end gap-1">
          <Pill {...status} />
          <UnsentPill id={id} />
        </View>
      </View>
      {reason ? <Text variant="small">{reason}</Text> : null}
      {decidedBy ? (
        <Text variant="small">
          {status.label} by {members.get(decidedBy)?.name}
          {declineReason ? `: ${declineReason}` : ''}
        </Text>
      ) : null}
    </View>
  );
}
