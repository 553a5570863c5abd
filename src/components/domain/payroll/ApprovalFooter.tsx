import { type ReactNode, useState } from 'react';
import { Button, confirm, toast, TotalLine, View } from '@/components/ui';
import { payTotalsOf } from '@/domain/payroll/lines';
import { firstOpenDay, type Payroll } from '@/domain/payroll/periods';
import { plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useOnline, useWorkspace } from '@/hooks/useSession';
import { type PayPeriod, payrollEndpoints } from '@contracts/payroll';
import type { Day } from '@contracts/stored';
import { ReasonSheet } from '../time/ReasonSheet';
import type { Pay } from './usePay';

function ApproveButton({
  period: { from, to },
  wageMinor,
  loaded,
}: {
  period: PayPeriod;
  wageMinor: number;
  loaded: boolean;
}): ReactNode {
  const { ask } = useWorkspace();
  const format = useFormat();
  const online = useOnline();
  const today = useToday();
  const approve = useAction(async () => {
    const question = {
      title: `Approve ${format.money(wageMinor)}?`,
      message: `This locks ${format.dayRange({ from, to })}. Hours that arrive later are paid in the next period.`,
      action: 'Approve and lock',
      cancel: 'Not yet',
      harmless: true,
    };
    if (!(await confirm(question))) return;
    await ask(payrollEndpoints.approve, { from, to, wageMinor });
    toast.done('Period approved');
  });
  const whyNot =
    (to >= today && `You can approve it after ${format.shortDate(to)}.`) ||
    (!online && 'Approving needs a connection.') ||
    (!loaded && 'This period is not loaded in full.');
  return (
    <Button
      icon="lock-closed-outline"
      label="Approve period"
      whyNot={whyNot}
      busy={approve.busy}
      onPress={approve.run}
    />
  );
}

function ReopenButton({ period: { to }, latest }: { period: PayPeriod; latest: boolean }): ReactNode {
  const { ask } = useWorkspace();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [run] = useRecords('payRuns', { to, reopenedAt: null });
  const whyNot =
    (!latest && 'Reopen the later periods first.') || (!online && 'Reopening needs a connection.');
  if (!run) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="lock-open-outline"
        label="Reopen"
        whyNot={whyNot}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          title="Reopen this period?"
          message="Its hours can be changed again, and those that arrived late move back into it. If you have paid it, pay only the difference."
          action="Reopen period"
          outcome="Period reopened"
          save={(reason) => ask(payrollEndpoints.reopen, { id: run.id, reason })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface ApprovalFooterProps {
  payroll: Payroll;
  period: PayPeriod;
  pay: Pay;
  onShow(day: Day): void;
}

export function ApprovalFooter({ payroll, period, pay, onShow }: ApprovalFooterProps): ReactNode {
  const format = useFormat();
  const { minutes, wageMinor } = payTotalsOf(pay.members.flatMap(({ lines }) => lines));
  return (
    <View className="gap-2 desk:flex-row desk:items-center desk:gap-6">
      <View className="desk:flex-1">
        <TotalLine
          label="Total wages"
          detail={`${format.hours(minutes)} h · ${plural(pay.members.length, 'person', 'people')}`}
          value={format.money(wageMinor)}
        />
      </View>
      <View className="desk:w-72">
        {period.status === 'next' ? (
          <ApproveButton period={period} wageMinor={wageMinor} loaded={pay.state === 'ready'} />
        ) : period.status === 'approved' ? (
          <ReopenButton period={period} latest={period.to === payroll.approvedThrough} />
        ) : (
          <Button
            kind="secondary"
            label="Go to the next to approve"
            onPress={() => onShow(firstOpenDay(payroll))}
          />
        )}
      </View>
    </View>
  );
}
