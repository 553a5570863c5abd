/** Open invoices that were issued elsewhere. */
import type { Customer } from '@contracts/customers';
import type { Invoice, InvoiceLine } from '@contracts/invoices';
import type { Day } from '@contracts/stored';
import type { Context } from '../records/operation';
import { insertMany, type Steps } from '../records/steps';
import { standing } from './balance';
import { newDraft } from './draft';
import { partiesOf } from './sending';

export interface CarriedOver {
  id: string;
  /** No other invoice of the business may hold it, but for an imported one that is void. */
  number: string;
  customer: Customer;
  issueDate: Day;
  dueDate: Day;
  totalMinor: number;
  /** At most the total. */
  balanceMinor: number;
}

/** What was paid before is a line, not a payment: it is no income here, and must not stand in the way of a void. */
const linesOf = ({ number, totalMinor, balanceMinor }: CarriedOver): InvoiceLine[] => [
  { description: `Invoice ${number}`, qty: 1, unitPriceMinor: totalMinor },
  ...(balanceMinor < totalMinor
    ? [{ description: 'Already paid', qty: 1, unitPriceMinor: balanceMinor - totalMinor }]
    : []),
];

/** Inserts them as sent, with no new tax and no mail. */
export function carryOver(invoices: CarriedOver[], importId: string, context: Context): Steps<Invoice[]> {
  const rows = invoices.map((invoice) => {
    const { id, number, customer, issueDate, dueDate } = invoice;
    const issued = {
      ...newDraft({ number, customerId: customer.id, lines: linesOf(invoice), taxRate: 0, dueDate }, context),
      status: 'sent' as const,
      issueDate,
      parties: partiesOf(context.business, customer),
      importId,
    };
    return { id, ...issued, ...standing(issued, context) };
  });
  return insertMany('invoices', rows);
}
