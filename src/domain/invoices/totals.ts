/** The one calculation behind the editor, the server, the public page and the PDF. */
import type { Invoice, InvoiceLine } from '@contracts/invoices';
import { LIMITS } from '@contracts/limits';
import { fieldRefusal } from '@contracts/refusal';
import { scaleAmount, sum } from '../money/amounts';

type Priced = Pick<InvoiceLine, 'qty' | 'unitPriceMinor'>;
type Totals = Pick<Invoice, 'subtotalMinor' | 'taxMinor' | 'totalMinor'>;

/** Quantities and rates have at most three decimals, so this is exact. */
const thousandths = (value: number): number => Math.round(value * 1_000);

export const lineAmount = ({ qty, unitPriceMinor }: Priced): number =>
  scaleAmount(unitPriceMinor, thousandths(qty), 1_000);

export function totalsOf(lines: Priced[], taxRate: number): Totals {
  const subtotalMinor = sum(lines.map(lineAmount));
  const taxMinor = scaleAmount(subtotalMinor, thousandths(taxRate), 100_000);
  return { subtotalMinor, taxMinor, totalMinor: subtotalMinor + taxMinor };
}

const MOST = `at most ${LIMITS.amountMinor.toLocaleString('en-US')} minor units`;

/** The totals, or a refusal if no invoice can have them. */
export function checkedTotals(lines: Priced[], taxRate: number): Totals {
  const tooLarge = lines.findIndex((line) => Math.abs(lineAmount(line)) > LIMITS.amountMinor);
  if (tooLarge >= 0) throw fieldRefusal(`lines.${tooLarge}.unitPriceMinor`, `A line comes to ${MOST}.`);
  const totals = totalsOf(lines, taxRate);
  if (totals.totalMinor < 0) throw fieldRefusal('lines', 'The total cannot be negative. Lower the discount.');
  if (totals.totalMinor > LIMITS.amountMinor) throw fieldRefusal('lines', `An invoice comes to ${MOST}.`);
  return totals;
}
