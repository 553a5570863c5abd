/** What the accounting products have in common. */
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import type { ExportSettings } from '@contracts/reports';
import type { Day } from '@contracts/stored';
import { typedDay } from '../calendar/typed';
import { lineAmount } from '../invoices/totals';
import { decimalText, minorDigits, scaleAmount } from '../money/amounts';
import { formatFor } from '../text/format';
import { amountCell, type Cell } from './csv';

export interface Books {
  name: string;
  /** A file's limits. Its header counts as a row. */
  most: { rows: number; invoices?: number };
  header(settings: ExportSettings): string[];
  /** What the owner's books call each rate. Null if the file names none. */
  taxNames(settings: ExportSettings): Record<string, string> | null;
  /** Why it cannot take the invoice, if it cannot. */
  whyNot?(invoice: Invoice): string | false;
  /** What had to be written differently, if anything. */
  remark?(invoice: Invoice): string | false;
  /** By column. `visitDays` gives the day of each job that a line names. */
  rows(invoice: Invoice, business: Business, visitDays: Map<string, Day>): Record<string, Cell>[];
}

export const dateCell = (day: Day, business: Business): string =>
  typedDay(day, formatFor(business).datePattern);

type BookLine = Record<'description' | 'qty' | 'rate' | 'amount' | 'tax', Cell> & { jobId?: string };

/**
 * Lines that leave the books nothing to round. One whose quantity × price falls between two cents becomes one of
 * its amount, and the invoice's tax is dealt out by running total, so that the parts add up to it.
 */
export function bookLines({ lines, subtotalMinor, taxMinor }: Invoice, { currency }: Business): BookLine[] {
  const taxOn = (minor: number): number => subtotalMinor && scaleAmount(taxMinor, minor, subtotalMinor);
  let soFar = 0;
  return lines.map(({ description, qty, unitPriceMinor, jobId }) => {
    const amount = lineAmount({ qty, unitPriceMinor });
    const exact = lineAmount({ qty, unitPriceMinor: unitPriceMinor * 1_000 }) === amount * 1_000;
    soFar += amount;
    return {
      jobId,
      description: exact
        ? description
        : `${description} (${qty} x ${decimalText(unitPriceMinor, minorDigits(currency))})`,
      qty: exact ? qty : 1,
      rate: amountCell(exact ? unitPriceMinor : amount, currency),
      amount: amountCell(amount, currency),
      tax: amountCell(taxOn(soFar) - taxOn(soFar - amount), currency),
    };
  });
}
