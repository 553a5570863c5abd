/** What approving a period means for its entries. */
import type { Business } from '@contracts/business';
import { refusal } from '@contracts/refusal';
import type { Day } from '@contracts/stored';
import { formatFor } from '../text/format';
import { firstOpenDay } from './periods';

/** For a locked day, the first that is open: its period pays what arrives late. Otherwise null. */
export function adjustmentDay({ payroll }: Business, day: Day): Day | null {
  if (!payroll || day < payroll.startsOn) return null;
  const open = firstOpenDay(payroll);
  return day < open ? open : null;
}

export const isLocked = (business: Business, day: Day): boolean => adjustmentDay(business, day) !== null;

export function refuseLocked(business: Business, day: Day): void {
  if (!isLocked(business, day)) return;
  throw refusal(
    'period_locked',
    `${formatFor(business).date(day)} is in an approved pay period. Reopen it in Payroll first.`,
  );
}
