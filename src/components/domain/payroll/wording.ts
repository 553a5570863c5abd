/** How payroll is named on screen. */
import type { Status } from '@/components/ui';
import type { PayPeriod } from '@contracts/payroll';
import type { Day } from '@contracts/stored';

export const OVERTIME: Status = { label: 'Overtime', icon: 'trending-up', tone: 'amber' };

export function periodState({ from, to, status }: PayPeriod, today: Day): string {
  if (status === 'approved') return 'Approved';
  if (status === 'before_payroll') return 'Before the first pay period';
  if (to < today) return 'Not approved yet';
  return from > today ? 'Not begun' : 'This pay period';
}
