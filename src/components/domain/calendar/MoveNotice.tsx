import type { ReactNode } from 'react';
import { Button, Notice, RoundButton } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { daysAway } from '@/domain/crew/absences';
import { customerName } from '@/domain/customers/names';
import { overlapsOf } from '@/domain/jobs/overlaps';
import { firstName } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useList } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import { useAway } from '../crew/AwayNotices';
import type { Move } from './useMoves';

interface MoveNoticeProps {
  move: Move;
  onUndo(move: Move): Promise<void>;
  onDismiss(): void;
}

/** What the last move did, who is away or double-booked then, and its Undo. */
export function MoveNotice({ move, onUndo, onDismiss }: MoveNoticeProps): ReactNode {
  const { job, to } = move;
  const format = useFormat();
  const { timeZone } = useBusiness();
  const customers = useTable('customers');
  const members = useTable('members');
  const undo = useAction(() => onUndo(move));
  const day = dayOf(to.start, timeZone);
  const [overlap] = overlapsOf(
    { id: job.id, ...to },
    useList('jobs', { from: day, to: dayOf(to.end, timeZone) }).records,
  );

  const nameOf = (memberId: string): string => firstName(members.get(memberId)?.name ?? '');
  const changes = [
    day !== dayOf(job.start, timeZone) && format.day(day),
    to.start !== job.start && format.time(to.start),
    String(to.assigneeIds) !== String(job.assigneeIds) &&
      (to.assigneeIds.map(nameOf).join(' and ') || 'Unassigned'),
  ];
  const warnings = useAway(to)
    .filter(({ memberId }) => to.assigneeIds.includes(memberId))
    .map((absence) => `${nameOf(absence.memberId)} is away ${daysAway(absence, format)}.`);
  if (overlap) {
    const { customerId, start, end } = overlap.job;
    warnings.push(
      `${nameOf(overlap.memberId)} is also at ${customerName(customers.get(customerId))}, ${format.timeRange(start, end)}.`,
    );
  }

  return (
    <Notice
      tone={warnings.length > 0 ? 'amber' : 'green'}
      title={`${customerName(customers.get(job.customerId))} moved to ${changes.filter(Boolean).join(', ')}`}
      detail={warnings.join(' ')}
    >
      <Button kind="secondary" label="Undo" onPress={undo.run} />
      <RoundButton icon="close" label="Dismiss" onPress={onDismiss} />
    </Notice>
  );
}
