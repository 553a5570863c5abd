/**
 * Pay periods and overtime weeks. Approved days keep the terms on which they were approved, and new terms take
 * over on the day after, so each day lies in exactly one period and one week whatever is changed.
 */
import type { Business } from '@contracts/business';
import type { PayPeriod, PayrollSettings, PayTerms } from '@contracts/payroll';
import { refusal } from '@contracts/refusal';
import type { Day } from '@contracts/stored';
import { addDays, type DayRange, daysBetween, monthOf, weekOf } from '../calendar/days';

export type Payroll = PayrollSettings & PayTerms;

export const payrollOf = ({ payroll, weekStartsOn }: Business): Payroll | undefined =>
  payroll ? { ...payroll, weekStartsOn } : undefined;

export function needPayroll(business: Business): Payroll {
  const payroll = payrollOf(business);
  if (!payroll) throw refusal('wrong_status', 'Payroll is not set up yet. Choose a pay period in Settings.');
  return payroll;
}

const laterOf = (one: Day, other: Day): Day => (one > other ? one : other);

export const firstOpenDay = ({ approvedThrough, startsOn }: PayrollSettings): Day =>
  approvedThrough ? addDays(approvedThrough, 1) : startsOn;

/** The whole period that holds a day. Fortnights are counted from the week of `since`. */
function usualPeriod({ frequency, weekStartsOn }: PayTerms, day: Day, since: Day): DayRange {
  switch (frequency) {
    case 'weekly':
      return weekOf(day, weekStartsOn);
    case 'fortnightly': {
      const first = weekOf(since, weekStartsOn).from;
      const from = addDays(first, Math.floor(daysBetween(first, day) / 14) * 14);
      return { from, to: addDays(from, 13) };
    }
    case 'twice_monthly': {
      const { from, to } = monthOf(day);
      const sixteenth = addDays(from, 15);
      return day < sixteenth ? { from, to: addDays(from, 14) } : { from: sixteenth, to };
    }
    case 'monthly':
      return monthOf(day);
  }
}

export function payPeriodOf(payroll: Payroll, day: Day): PayPeriod {
  const { pastTerms, startsOn } = payroll;
  const ended = pastTerms.filter(({ through }) => through < day);
  const since = ended.length > 0 ? addDays(ended[ended.length - 1].through, 1) : startsOn;
  const { from, to } = usualPeriod(pastTerms[ended.length]?.terms ?? payroll, day, since);
  if (day < startsOn)
    return { from, to: to < startsOn ? to : addDays(startsOn, -1), status: 'before_payroll' };

  const open = firstOpenDay(payroll);
  const first = laterOf(from, since);
  return { from: first, to, status: to < open ? 'approved' : first === open ? 'next' : 'later' };
}

function endingIn<Range extends DayRange>({ from, to }: DayRange, around: (day: Day) => Range): Range[] {
  const ranges: Range[] = [];
  for (let range = around(from); range.to <= to; range = around(addDays(range.to, 1))) ranges.push(range);
  return ranges;
}

export const payPeriodsEndingIn = (payroll: Payroll, { from, to }: DayRange): PayPeriod[] =>
  endingIn({ from: laterOf(from, payroll.startsOn), to }, (day) => payPeriodOf(payroll, day));

export interface PayWeek extends DayRange {
  /** Later than `from` after a change of the week's first day: the days before it belong to the week before. */
  ownFrom: Day;
  terms: PayTerms;
}

/** A week takes the terms of the period in which it ends. */
export function payWeekOf(payroll: Payroll, day: Day): PayWeek {
  let unsettled = '';
  const under = (terms: PayTerms): PayWeek => {
    const week = weekOf(day, terms.weekStartsOn);
    return { ...week, ownFrom: laterOf(week.from, unsettled), terms };
  };
  for (const { through, terms } of payroll.pastTerms) {
    const unfinished = weekOf(addDays(through, 1), terms.weekStartsOn).from;
    if (day < unfinished) return under(terms);
    unsettled = laterOf(unsettled, unfinished);
  }
  return under(payroll);
}

export const payWeeksEndingIn = (payroll: Payroll, { from, to }: DayRange): PayWeek[] =>
  endingIn({ from: laterOf(from, payroll.startsOn), to }, (day) => payWeekOf(payroll, day));

/** The weeks in which any of this was worked, each once. */
export function payWeeksWith(payroll: Payroll, worked: { day: Day }[]): PayWeek[] {
  const weeks = [...new Set(worked.map(({ day }) => day))].sort().map((day) => payWeekOf(payroll, day));
  return weeks.filter(({ to }, index) => to >= payroll.startsOn && to !== weeks[index - 1]?.to);
}
