import type { ClosedTotals, Invoice, InvoiceStatus, Tally } from '@contracts/invoices';
import { isClosed, isUnpaid } from './status';

export type Tallies = Record<InvoiceStatus, Tally>;

/**
 * The count and sum of each status; for unpaid invoices, the sum of their balances. A device holds every open
 * invoice but few closed ones, so it adds to the server's count of those only what has changed since.
 */
export function talliesOf(held: Invoice[], counted?: ClosedTotals): Tallies {
  const none = { count: 0, amountMinor: 0 };
  const tallies = {
    draft: none,
    sent: none,
    overdue: none,
    paid: counted?.paid ?? none,
    void: counted?.void ?? none,
  };
  for (const invoice of held) {
    const { status, updatedAt, balanceMinor, totalMinor } = invoice;
    if (isClosed(status) && updatedAt <= (counted?.upTo ?? '')) continue;
    const { count, amountMinor } = tallies[status];
    tallies[status] = {
      count: count + 1,
      amountMinor: amountMinor + (isUnpaid(invoice) ? balanceMinor : totalMinor),
    };
  }
  return tallies;
}
