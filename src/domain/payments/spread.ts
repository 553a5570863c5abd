/** One sum, shared among invoices. The preview and the operation both work from here. */
import type { Invoice } from '@contracts/invoices';
import { sum } from '../money/amounts';

export interface Share {
  invoice: Invoice;
  amountMinor: number;
}

/** Padded, so that INV-9999 comes before INV-10000. */
const age = ({ issueDate, dueDate, number }: Invoice): string =>
  `${issueDate} ${dueDate} ${number?.padStart(24, '0')}`;

export const oldestFirst = (invoices: Invoice[]): Invoice[] =>
  [...invoices].sort((a, b) => (age(a) < age(b) ? -1 : 1));

export const owedOn = (invoices: Invoice[]): number => sum(invoices.map(({ balanceMinor }) => balanceMinor));

/** Fills each invoice in turn, and leaves out those that the sum does not reach. */
export function sharesOf(totalMinor: number, invoices: Invoice[]): Share[] {
  let left = totalMinor;
  return invoices.flatMap((invoice) => {
    const amountMinor = Math.min(left, invoice.balanceMinor);
    left -= amountMinor;
    return amountMinor > 0 ? { invoice, amountMinor } : [];
  });
}
