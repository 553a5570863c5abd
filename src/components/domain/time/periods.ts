/** The stretch of days that hours are shown for. */
import { addDays, addMonths, type DayRange, daysBetween, monthOf } from '@/domain/calendar/days';
import type { Day } from '@contracts/stored';

export type PeriodUnit = 'week' | 'month' | 'period';

/** A period of one's own moves by its length, which suits a fortnight's payroll. */
export function stepped({ from, to }: DayRange, unit: PeriodUnit, direction: number): DayRange {
  if (unit === 'month') return monthOf(addMonths(from, direction));
  const days = direction * (daysBetween(from, to) + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}

export const includesDay = ({ from, to }: DayRange, day: Day): boolean => from <= day && day <= to;

/** "This week" or "Last month", if it is. */
export function periodName(range: DayRange, unit: PeriodUnit, today: Day): string | undefined {
  if (includesDay(range, today)) return `This ${unit}`;
  return includesDay(stepped(range, unit, 1), today) ? `Last ${unit}` : undefined;
}
