/** Overtime is a premium on top of the entries' own wages, worked out a week at a time. */
import type { Business } from '@contracts/business';
import type { PayLine, PayTerms } from '@contracts/payroll';
import type { TimeEntry } from '@contracts/time';
import { scaleAmount, sum } from '../money/amounts';
import { type Payroll, payrollOf, type PayWeek } from './periods';

type Hours = Pick<TimeEntry, 'day' | 'minutes' | 'wageRateMinor'>;

const minutesIn = (worked: Hours[]): number => sum(worked.map(({ minutes }) => minutes));

const past = (limit: number | null, minutes: number): number => Math.max(0, minutes - (limit ?? Infinity));

/** A minute past the daily limit does not count towards the weekly one, so none is overtime twice. */
function overtimeMinutes(worked: Hours[], terms: PayTerms): number {
  const days = [...new Set(worked.map(({ day }) => day))];
  const daily = sum(
    days.map((day) =>
      past(terms.dailyOvertimeMinutes, minutesIn(worked.filter((hours) => hours.day === day))),
    ),
  );
  return daily + past(terms.weeklyOvertimeMinutes, minutesIn(worked) - daily);
}

/** One member's premiums. Several rates in a week are averaged by their minutes, and only the result is rounded. */
export const overtimeLines = (all: Hours[], weeks: PayWeek[]): PayLine[] =>
  weeks.flatMap(({ from, to, ownFrom, terms }) => {
    const worked = all.filter(({ day }) => from <= day && day <= to);
    const settled = worked.filter(({ day }) => day < ownFrom);
    const minutes = overtimeMinutes(worked, terms) - overtimeMinutes(settled, terms);
    if (minutes === 0) return [];

    const weighted = sum(worked.map((hours) => hours.minutes * hours.wageRateMinor));
    const percent = terms.overtimePercent - 100;
    return {
      type: 'overtime',
      adjustment: false,
      day: to,
      entryId: null,
      minutes,
      wageRateMinor: scaleAmount(weighted, 1, minutesIn(worked)),
      percent,
      wageMinor: scaleAmount(weighted, minutes * percent, minutesIn(worked) * 60 * 100),
    };
  });

/** The business's payroll, if it pays overtime or ever has. */
export function overtimePayroll(business: Business): Payroll | undefined {
  const payroll = payrollOf(business);
  const allTerms = payroll ? [payroll, ...payroll.pastTerms.map(({ terms }) => terms)] : [];
  return allTerms.some((terms) => terms.weeklyOvertimeMinutes ?? terms.dailyOvertimeMinutes)
    ? payroll
    : undefined;
}
