import type { Context } from '../records/operation';
import type { Fields } from '../records/steps';
import { checkedTotals } from './totals';

export type InvoiceFields = Fields<'invoices'>;

type Content = Pick<InvoiceFields, 'number' | 'customerId' | 'lines' | 'taxRate' | 'dueDate'> &
  Partial<Pick<InvoiceFields, 'jobId' | 'visit' | 'notes'>>;

/** Every field of a new draft. */
export function newDraft(content: Content, { newId }: Context): InvoiceFields {
  const totals = checkedTotals(content.lines, content.taxRate);
  return {
    jobId: null,
    visit: null,
    notes: '',
    ...content,
    ...totals,
    // A UUID's 122 random bits, which only the server ever draws.
    publicToken: content.number && newId().replace(/-/g, ''),
    paidMinor: 0,
    writtenOffMinor: 0,
    balanceMinor: totals.totalMinor,
    issueDate: null,
    parties: null,
    status: 'draft',
    paymentLinkId: null,
    paidAt: null,
    voidedAt: null,
    mail: null,
    undelivered: null,
    importId: null,
    exportedAt: null,
  };
}
