/** What stands in the way of closing a month. What earlier months left open counts too. */
import type { Day } from '@contracts/stored';
import { addDays, addMonths, type DayRange, dayOf, monthOf, startOfDay } from '../calendar/days';
import { firstOpenDay, payPeriodsEndingIn, payrollOf } from '../payroll/periods';
import type { Occasion } from '../records/operation';
import type { Where } from '../records/query';

const LAST_DAYS = 5;

/** Last month, until this one is in its last days. */
export const monthToClose = (today: Day): DayRange => monthOf(addMonths(addDays(today, LAST_DAYS), -1));

export const unfinishedBy = (lastDay: Day, { business, now }: Occasion): Where<'jobs'> => ({
  status: { in: ['scheduled', 'in_progress'] },
  start: { lt: startOfDay(addDays(lastDay, 1), business.timeZone) },
  end: { lte: now },
});

export function payPeriodsToApprove(lastDay: Day, { business, now }: Occasion): number {
  const payroll = payrollOf(business);
  if (!payroll) return 0;
  const [to] = [lastDay, addDays(dayOf(now, business.timeZone), -1)].sort();
  return payPeriodsEndingIn(payroll, { from: firstOpenDay(payroll), to }).length;
}
