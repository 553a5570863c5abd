/** The stretch of days that hours and reports are shown for. */
import type { Day } from '@contracts/stored';
import { addDays, addMonths, type DayRange, daysBetween, monthOf } from '../calendar/days';

/** How many months each holds, and by how many it moves. */
const OF_MONTHS = {
  month: { length: 1, step: 1 },
  quarter: { length: 3, step: 3 },
  year: { length: 12, step: 12 },
  '12 months': { length: 12, step: 1 },
};

export type PeriodUnit = 'week' | keyof typeof OF_MONTHS | 'period';

export interface Period {
  unit: PeriodUnit;
  range: DayRange;
}

/** The month, quarter or year that holds a day, or the twelve months that end with its own. */
export function monthsAround(day: Day, unit: keyof typeof OF_MONTHS): DayRange {
  const { length, step } = OF_MONTHS[unit];
  const last = monthOf(addMonths(day, step - 1 - (new Date(day).getUTCMonth() % step)));
  return { from: addMonths(last.from, 1 - length), to: last.to };
}

/** A period of one's own moves by its length, which suits a fortnight's payroll. */
export function stepped({ from, to }: DayRange, unit: PeriodUnit, direction: number): DayRange {
  if (unit !== 'week' && unit !== 'period') {
    return monthsAround(addMonths(to, direction * OF_MONTHS[unit].step), unit);
  }
  const days = direction * (daysBetween(from, to) + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}

export const includesDay = ({ from, to }: DayRange, day: Day): boolean => from <= day && day <= to;

/** "This week" or "Last month", if it is. */
export function periodName(range: DayRange, unit: PeriodUnit, today: Day): string | undefined {
  if (unit === '12 months') return undefined;
  if (includesDay(range, today)) return `This ${unit}`;
  return includesDay(stepped(range, unit, 1), today) ? `Last ${unit}` : undefined;
}
