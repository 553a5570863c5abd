import type { Invoice, InvoiceStatus, StatusFilter } from '@contracts/invoices';
import { type Refusal, refusal } from '@contracts/refusal';
import type { Day } from '@contracts/stored';
import type { Where } from '../records/query';

export const UNPAID: readonly InvoiceStatus[] = ['sent', 'overdue'];

export const isUnpaid = ({ status }: Pick<Invoice, 'status'>): boolean => UNPAID.includes(status);

export const isClosed = (status: StatusFilter): boolean => status === 'paid' || status === 'void';

export const unpaidStatus = (dueDate: Day, today: Day): InvoiceStatus =>
  today > dueDate ? 'overdue' : 'sent';

/** Why an invoice cannot be changed or voided, if it cannot. Buttons give the same reason as the operation. */
const refusalToBe =
  (done: string) =>
  ({ status, paidMinor }: Invoice): Refusal | undefined => {
    if (isClosed(status)) return refusal('wrong_status', `A ${status} invoice cannot be ${done}.`);
    if (paidMinor > 0) return refusal('holds_money', `An invoice that holds money cannot be ${done}.`);
  };

export const editRefusal = refusalToBe('changed');
export const voidRefusal = refusalToBe('voided');

/** Those that can still take money. */
export const openInvoicesOf = (customerId?: string | null): Where<'invoices'> => ({
  customerId: { in: customerId ? [customerId] : [] },
  status: { in: ['draft', ...UNPAID] },
});
