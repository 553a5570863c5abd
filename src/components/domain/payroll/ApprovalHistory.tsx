import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { useList } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { PayPeriod } from '@contracts/payroll';
import type { Instant } from '@contracts/stored';

/** Each approval and reopening of these days, the latest first. */
export function ApprovalHistory({ period: { from, to } }: { period: PayPeriod }): ReactNode {
  const format = useFormat();
  const { timeZone } = useBusiness();
  const members = useTable('members');
  const by = (memberId: string, at: Instant): string =>
    `by ${members.get(memberId)?.name} on ${format.shortDate(dayOf(at, timeZone))}`;

  return useList('payRuns', { from, to }).records.map((run) =>
    run.reopenedBy && run.reopenedAt ? (
      <Notice
        key={run.id}
        tone="grey"
        icon="lock-open"
        title={`Reopened ${by(run.reopenedBy, run.reopenedAt)}`}
        detail={`${run.reopenReason}\nIt had been approved at ${format.money(run.wageMinor)}.`}
      />
    ) : (
      <Notice
        key={run.id}
        tone="green"
        icon="lock-closed"
        title={`Approved ${by(run.approvedBy, run.createdAt)}`}
        detail="Hours that arrive late are paid in the next period."
      />
    ),
  );
}
