import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { DayRange } from '@/domain/calendar/days';
import { overtimeWeeks } from '@/domain/payroll/overtime';
import { useBusiness, useFormat } from '@/hooks/useSession';

/** The rule of overtime that holds for these days, if there is one. */
export function OvertimeNote({ range }: { range: DayRange }): ReactNode {
  const { number } = useFormat();
  const terms = overtimeWeeks(useBusiness(), range).at(-1)?.terms;
  if (!terms) return null;
  const { dailyOvertimeMinutes: daily, weeklyOvertimeMinutes: weekly, overtimePercent } = terms;
  const limits = [
    daily && `${number(daily / 60)} h in a day`,
    weekly && `${number(weekly / 60)} h in a week`,
  ];
  return (
    <Text variant="small" ink="grey" className="px-0.5">
      Overtime is {number(overtimePercent / 100)} × the wage after {limits.filter(Boolean).join(' or ')}. Its
      premium counts in the period where the week ends.
    </Text>
  );
}
