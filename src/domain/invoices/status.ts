import type { Invoice, InvoiceStatus } from '@contracts/invoices';
import type { Day } from '@contracts/stored';

export const UNPAID: readonly InvoiceStatus[] = ['sent', 'overdue'];

export const isUnpaid = ({ status }: Pick<Invoice, 'status'>): boolean => UNPAID.includes(status);

export const unpaidStatus = (dueDate: Day, today: Day): InvoiceStatus =>
  today > dueDate ? 'overdue' : 'sent';
