import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Avatar, Button, type Column, DataList, EmptyPanel, Sheet, Text, View } from '@/components/ui';
import { payTotalsOf } from '@/domain/payroll/lines';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { PayLine, PayPeriod, PayTotals } from '@contracts/payroll';
import { OvertimeNote } from './OvertimeNote';
import { PayLines } from './PayLines';
import type { Pay } from './usePay';

interface Payee extends PayTotals {
  id: string;
  name: string;
  lines: PayLine[];
  /** Without adjustments. */
  own: PayTotals;
}

function PayeeSheet({
  payee,
  period,
  onClose,
}: {
  payee: Payee;
  period: PayPeriod;
  onClose(): void;
}): ReactNode {
  const format = useFormat();
  function openTimesheet(): void {
    onClose();
    router.push(`/timesheets?day=${period.from}&to=${period.to}&memberId=${payee.id}`);
  }
  return (
    <Sheet
      title={payee.name}
      onClose={onClose}
      footer={<Button kind="secondary" icon="time-outline" label="Open timesheet" onPress={openTimesheet} />}
    >
      <Text ink="muted">
        {format.dayRange(period)} · {format.hours(payee.minutes)} h
      </Text>
      <PayLines lines={payee.lines} />
      <OvertimeNote range={period} />
    </Sheet>
  );
}

export function PayTable({
  period,
  pay,
  header,
}: {
  period: PayPeriod;
  pay: Pay;
  header: ReactNode;
}): ReactNode {
  const { hours, money } = useFormat();
  const members = useTable('members');
  const [openId, setOpenId] = useState<string>();
  const payees = pay.members
    .map(({ memberId: id, lines }): Payee => ({
      id,
      name: members.get(id)?.name ?? '',
      lines,
      own: payTotalsOf(lines.filter(({ adjustment }) => !adjustment)),
      ...payTotalsOf(lines),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
  const opened = payees.find(({ id }) => id === openId);

  const figures = (title: string, write: typeof money, read: (payee: Payee) => number): Column<Payee> => ({
    title,
    alignEnd: true,
    cell: (payee) => <Text variant="smallFigure">{read(payee) === 0 ? '–' : write(read(payee))}</Text>,
  });
  const summary = ({ minutes, own, lines }: Payee): string =>
    [
      `${hours(minutes)} h`,
      own.overtimeMinutes > 0 && `${hours(own.overtimeMinutes)} h overtime`,
      lines.some(({ adjustment }) => adjustment) && 'Adjusted',
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <DataList
        items={payees}
        header={header}
        loading={pay}
        onOpen={({ id }) => setOpenId(id)}
        row={(payee) => (
          <View className="flex-row items-center gap-2.5 py-3">
            <Avatar name={payee.name} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap justify-between gap-x-2">
                <Text variant="strong" numberOfLines={2} className="min-w-28 flex-1">
                  {payee.name}
                </Text>
                <Text variant="figure">{money(payee.wageMinor)}</Text>
              </View>
              <Text variant="small" ink="muted">
                {summary(payee)}
              </Text>
            </View>
          </View>
        )}
        columns={[
          { title: 'Team member', share: 2, cell: ({ name }) => name },
          figures('Hours', hours, ({ own }) => own.minutes),
          figures('Base pay', money, ({ own }) => own.wageMinor - own.overtimeMinor),
          figures('Overtime hours', hours, ({ own }) => own.overtimeMinutes),
          figures('Premium', money, ({ own }) => own.overtimeMinor),
          figures('Adjustments', money, ({ own, wageMinor }) => wageMinor - own.wageMinor),
          {
            title: 'Wages',
            alignEnd: true,
            cell: ({ wageMinor }) => <Text variant="figure">{money(wageMinor)}</Text>,
          },
        ]}
        empty={
          <EmptyPanel
            icon="cash-outline"
            title="Nothing to pay in this period"
            detail="Hours show here once they are clocked out."
          />
        }
      />
      {opened && <PayeeSheet payee={opened} period={period} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
