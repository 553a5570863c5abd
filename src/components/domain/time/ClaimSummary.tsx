import type { ReactNode } from 'react';
import { Text, View } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { TimeClaim } from '@contracts/time';
import { useTaskName } from './tasks';
import { TimesLine } from './TimesLine';
import { claimStatus } from './wording';

/** Times that are not an entry: where they came from, and what an admin has said of them. */
export function ClaimSummary({ claim }: { claim: TimeClaim }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const nameOf = useTaskName();
  const members = useTable('members');
  const { day, reason, decidedBy, declineReason } = claim;
  const status = claimStatus(claim);

  return (
    <View className="gap-1 py-3">
      <View>
        <Text variant="strong">
          {format.relativeDay(day, today)} · {nameOf(claim)}
        </Text>
        <TimesLine worked={claim} statuses={[status]} />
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
