/** Who owes what, by how long it is past due. */
import type { Invoice } from '@contracts/invoices';
import type { Day } from '@contracts/stored';
import { daysBetween } from '../calendar/days';
import { groupBy } from '../lists';
import { plural } from '../text/words';

export const AGES = [
  { label: 'Not yet due', upToDays: 0 },
  { label: '1–30 days late', upToDays: 30 },
  { label: '31–60 days late', upToDays: 60 },
  { label: '61–90 days late', upToDays: 90 },
  { label: 'Over 90 days late', upToDays: Infinity },
];

type Owing = Pick<Invoice, 'customerId' | 'dueDate' | 'balanceMinor'>;

export interface Debt {
  totalMinor: number;
  /** An amount for each of `AGES`. */
  byAge: number[];
  invoices: number;
  /** Of the oldest invoice; 0 if none is late. */
  daysLate: number;
}

export function debtOf(unpaid: Owing[], today: Day): Debt {
  const debt = { totalMinor: 0, byAge: AGES.map(() => 0), invoices: unpaid.length, daysLate: 0 };
  for (const { dueDate, balanceMinor } of unpaid) {
    const daysLate = daysBetween(dueDate, today);
    debt.totalMinor += balanceMinor;
    debt.byAge[AGES.findIndex(({ upToDays }) => daysLate <= upToDays)] += balanceMinor;
    debt.daysLate = Math.max(debt.daysLate, daysLate);
  }
  return debt;
}

/** Each has its customer's id. The longest overdue come first, then the largest. */
export function debtors(unpaid: Owing[], today: Day): (Debt & { id: string })[] {
  return [...groupBy(unpaid, ({ customerId }) => customerId)]
    .map(([id, invoices]) => ({ id, ...debtOf(invoices, today) }))
    .sort((a, b) => b.daysLate - a.daysLate || b.totalMinor - a.totalMinor);
}

export const lateness = (daysLate: number): string =>
  daysLate > 0 ? `${plural(daysLate, 'day')} late` : AGES[0].label;
