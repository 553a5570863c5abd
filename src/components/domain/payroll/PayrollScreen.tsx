import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, EmptyPanel, PeriodSwitch, RoundButton, Screen, View } from '@/components/ui';
import { addDays } from '@/domain/calendar/days';
import { firstOpenDay, payPeriodOf, type Payroll } from '@/domain/payroll/periods';
import { useDesk } from '@/hooks/useDesk';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import * as field from '@contracts/fields';
import type { Day } from '@contracts/stored';
import { ApprovalFooter } from './ApprovalFooter';
import { ApprovalHistory } from './ApprovalHistory';
import { GustoSheet } from './GustoSheet';
import { OpenHours } from './OpenHours';
import { PayTable } from './PayTable';
import { usePay, usePayroll } from './usePay';
import { periodState } from './wording';

const openSettings = (): void => router.push('/settings/payroll');

function Periods({ payroll, firstDay }: { payroll: Payroll; firstDay: Day }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const desk = useDesk();
  const [day, setDay] = useState(firstDay);
  const [exporting, setExporting] = useState(false);
  const period = payPeriodOf(payroll, day);
  const pay = usePay(period);

  const header = (
    <>
      <View className="desk:w-80">
        <PeriodSwitch
          title={format.dayRange(period)}
          detail={periodState(period, today)}
          unit="period"
          onStep={(direction) => setDay(addDays(direction < 0 ? period.from : period.to, direction))}
        />
      </View>
      <ApprovalHistory period={period} />
      {(period.status === 'next' || period.status === 'later') && (
        <OpenHours period={period} entries={pay.entries} />
      )}
    </>
  );

  return (
    <Screen
      title="Payroll"
      back="/more"
      wide
      fixed
      actions={
        <>
          <Button
            kind="secondary"
            icon={desk ? 'download-outline' : undefined}
            label="Gusto"
            onPress={() => setExporting(true)}
          />
          <RoundButton icon="settings-outline" label="Payroll settings" onPress={openSettings} />
        </>
      }
      footer={<ApprovalFooter payroll={payroll} period={period} pay={pay} onShow={setDay} />}
    >
      <PayTable period={period} pay={pay} header={header} />
      {exporting && <GustoSheet period={period} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

/** Opens on the period of `day`, or else on the next to approve. */
export function PayrollScreen({ day }: { day?: string }): ReactNode {
  const payroll = usePayroll();
  if (payroll) {
    return (
      <Periods
        key={payroll.startsOn}
        payroll={payroll}
        firstDay={field.day.safeParse(day).data ?? firstOpenDay(payroll)}
      />
    );
  }
  return (
    <Screen title="Payroll" back="/more">
      <EmptyPanel
        icon="cash-outline"
        title="Pay your crew by the period"
        detail="Choose how often you pay, and your rules for breaks and overtime. Then approve each period and export its hours."
      >
        <Button label="Set up payroll" onPress={openSettings} />
      </EmptyPanel>
    </Screen>
  );
}
