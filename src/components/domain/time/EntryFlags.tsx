import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice, Row, RowCard, toast } from '@/components/ui';
import { FLAG_WORDS } from '@/domain/time/flags';
import { shareAMinute } from '@/domain/time/overlaps';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import type { TimeEntry, TimeFlag } from '@contracts/time';
import { useTaskName } from './tasks';
import { timesOf } from './wording';

/** Each flag with the way to accept it, and whatever else bears on the entry: overlaps and waiting claims. */
export function EntryFlags({ entry }: { entry: TimeEntry }): ReactNode {
  const { change } = useWorkspace();
  const format = useFormat();
  const nameOf = useTaskName();
  const claims = useRecords('timeClaims', { entryId: entry.id, status: 'waiting' });
  const others = useRecords('timeEntries', { memberId: entry.memberId, id: { not: entry.id } });
  const overlapping = others.filter((other) => shareAMinute(entry, other));
  const clear = useAction(async (flag: TimeFlag) => {
    await change('clearTimeFlag', { id: entry.id, flag });
    toast.done('Flag cleared');
  });

  return (
    <>
      {entry.flags.map((flag) => (
        <Notice
          key={flag}
          tone="red"
          icon="flag"
          title={FLAG_WORDS[flag].label}
          detail={FLAG_WORDS[flag].hint}
        >
          <Button kind="secondary" label="Clear flag" onPress={() => clear.run(flag)} />
        </Notice>
      ))}
      {claims.length + overlapping.length > 0 && (
        <RowCard>
          {claims.map((claim) => (
            <Row
              key={claim.id}
              icon="hourglass-outline"
              tone="amber"
              title="Other times wait for approval"
              detail={timesOf(claim, format)}
              onPress={() => router.replace(`/timesheets/claims/${claim.id}`)}
            />
          ))}
          {overlapping.map((other) => (
            <Row
              key={other.id}
              icon="copy-outline"
              title={`Overlaps: ${nameOf(other)}`}
              detail={`${format.day(other.day)} · ${timesOf(other, format)}`}
              onPress={() => router.push(`/timesheets/${other.id}`)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
