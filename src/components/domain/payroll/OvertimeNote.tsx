import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { DayRange } from '@/domain/calendar/days';
import { payWeekOf } from '@/domain/payroll/periods';
import { useFormat } from '@/hooks/useSession';
import { usePayroll } from './usePay';

/** The rule of overtime that holds for these days, if there is one. */
export function OvertimeNote({ range }: { range: DayRange }): ReactNode {
  const { number } = useFormat();
  const payroll = usePayroll();
  if (!payroll || range.to < payroll.startsOn) return null;
  const { terms } = payWeekOf(payroll, range.from);
  const limits = Object.entries({ day: terms.dailyOvertimeMinutes, week: terms.weeklyOvertimeMinutes })
    .flatMap(([unit, minutes]) => (minutes ? `${number(minutes / 60)} h in a ${unit}` : []))
    .join(' or ');
  if (!limits) return null;
  return (
    <Text variant="small" ink="grey" className="px-0.5">
      Overtime is {number(terms.overtimePercent / 100)} × the week’s average wage after {limits}. Its premium
      counts in the period where the week ends.
    </Text>
  );
}
