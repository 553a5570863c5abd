import type { Business } from '@contracts/business';
import type { Member } from '@contracts/members';
import type { PayLine, PayTotals } from '@contracts/payroll';
import type { TimeEntry } from '@contracts/time';
import type { DayRange } from '../calendar/days';
import { hoursLines, payTotalsOf } from '../payroll/lines';
import { overtimeLines, overtimePayroll } from '../payroll/overtime';
import { payWeekOf, payWeeksWith } from '../payroll/periods';
import type { Tables } from '../records/memory';
import { runQuery } from '../records/query';

export interface Timesheet extends PayTotals {
  member: Member;
  /** Oldest first. */
  entries: TimeEntry[];
  /** The premiums of the weeks that end in the range. */
  overtime: PayLine[];
}

/** The days whose entries a range's timesheets need: a week that ends in it may have begun before. */
export function timesheetReach({ from, to }: DayRange, business: Business): DayRange {
  const payroll = overtimePayroll(business);
  return { from: payroll ? payWeekOf(payroll, from).from : from, to };
}

/** One for each member, by name. A removed member keeps theirs. */
export function timesheetsOf(
  inReach: TimeEntry[],
  range: DayRange,
  members: Tables['members'],
  business: Business,
): Timesheet[] {
  const payroll = overtimePayroll(business);
  const weeks = payroll
    ? payWeeksWith(payroll, inReach).filter(({ to }) => range.from <= to && to <= range.to)
    : [];
  return [...members.values()]
    .map((member) => {
      const worked = runQuery<'timeEntries'>(inReach, {
        where: { memberId: member.id },
        order: { by: 'clockIn' },
      });
      const entries = worked.filter(({ day }) => day >= range.from);
      const overtime = overtimeLines(worked, weeks);
      return { member, entries, overtime, ...payTotalsOf([...hoursLines(entries), ...overtime]) };
    })
    .sort((a, b) => a.member.name.localeCompare(b.member.name, 'en'));
}
