/** Money that the crew found at a visit. It is only a report until an admin has it in hand. */
import type { CashReport } from '@contracts/billing';
import type { Invoice } from '@contracts/invoices';
import { billedJobIds } from '../invoices/billedJob';
import { isUnpaid } from '../invoices/status';
import { sum } from '../money/amounts';
import { oldestFirst } from '../payments/spread';
import type { Where } from '../records/query';
import { CASH_TO_RECORD } from './attention';

export const cashWith = (invoice: Pick<Invoice, 'jobId' | 'lines'>): Where<'cashReports'> => ({
  ...CASH_TO_RECORD,
  jobId: { in: billedJobIds(invoice) },
});

export const cashTotal = (reports: CashReport[]): number =>
  sum(reports.map(({ amountMinor }) => amountMinor));

/** More than the invoice asks for is a tip or an older debt, which the admin settles one by one. */
export const takesCash = ({ cash, totalMinor }: { cash: CashReport[]; totalMinor: number }): boolean =>
  cash.length > 0 && cashTotal(cash) <= totalMinor;

/** A batch sends an invoice only if the admin has confirmed all that was reported for it, and that fits on it. */
export const isHeldBy = (
  reports: CashReport[],
  confirmedIds: string[],
  { totalMinor }: Pick<Invoice, 'totalMinor'>,
): boolean => cashTotal(reports) > totalMinor || reports.some(({ id }) => !confirmedIds.includes(id));

export const RECORD_CASH_FIRST = 'Record or dismiss the money that the crew reported first.';

/** What it pays, of the customer's open invoices: its own visit's, even as a draft, and then the oldest. */
export function payableBy({ jobId }: CashReport, open: Invoice[]): Invoice[] {
  const own = open.filter((invoice) => jobId && billedJobIds(invoice).includes(jobId));
  const others = open.filter((invoice) => isUnpaid(invoice) && !own.includes(invoice));
  return [...own, ...oldestFirst(others)].filter(({ balanceMinor }) => balanceMinor > 0);
}
