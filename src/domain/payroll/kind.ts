import type { Day } from '@contracts/stored';
import type { DayRange } from '../calendar/days';
import type { KindRules } from '../records/kindRules';
import type { Comparison } from '../records/query';

/** Periods that share a day with the range. Other filters pass through. */
const touching = ({ from, to, ...fields }: Partial<DayRange>): Record<keyof DayRange, Comparison<Day>> => ({
  ...fields,
  from: { lte: to },
  to: { gte: from },
});

export const payRunRules: KindRules<'payRuns'> = { filter: touching };

export const payslipRules: KindRules<'payslips'> = {
  filter: touching,
  workingSet: ({ from }) => [{ to: { gte: from } }],
};
