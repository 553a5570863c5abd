import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Row, RowCard } from '@/components/ui';
import type { DayRange } from '@/domain/calendar/days';
import { payPeriodsEndingIn } from '@/domain/payroll/periods';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { PayPeriod } from '@contracts/payroll';
import { GustoSheet } from './GustoSheet';
import { usePayroll } from './usePay';
import { periodState } from './wording';

const ROW = { icon: 'time-outline', title: 'Hours for Gusto' } as const;

/** A file for each pay period that ends in the range. */
export function GustoExports({ range }: { range: DayRange }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const payroll = usePayroll();
  const [chosen, setChosen] = useState<PayPeriod>();
  const periods = payroll ? payPeriodsEndingIn(payroll, range) : [];
  return (
    <>
      <RowCard>
        {periods.map((period) => (
          <Row
            key={period.from}
            {...ROW}
            detail={`${format.dayRange(period)} · ${periodState(period, today)}`}
            onPress={() => setChosen(period)}
          />
        ))}
        {periods.length === 0 && (
          <Row
            {...ROW}
            detail={payroll ? 'No pay period ends in these days' : 'Set up payroll first'}
            onPress={() => router.push('/payroll')}
          />
        )}
      </RowCard>
      {chosen && <GustoSheet period={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
