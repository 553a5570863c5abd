import { dayOf } from '../calendar/days';
import type { KindRules } from '../records/kindRules';
import { fold } from '../text/search';
import { isUnpaid, UNPAID, unpaidStatus } from './status';

export const invoiceRules: KindRules<'invoices'> = {
  filter({ status, q: _q, ...fields }, { business, now }) {
    if (status === 'unpaid') return { ...fields, status: { in: UNPAID } };
    if (!status || !isUnpaid({ status })) return { ...fields, status };
    const today = dayOf(now, business.timeZone);
    return {
      ...fields,
      status: { in: UNPAID },
      dueDate: status === 'overdue' ? { lt: today } : { gte: today },
    };
  },
  searchText: ({ number, parties, lines }) =>
    fold([number, parties?.to.name, ...lines.map(({ description }) => description)].join(' ')),
  workingSet: ({ since }) => [{ status: { in: ['draft', ...UNPAID] } }, { updatedAt: { gte: since } }],
  asOf(invoice, { business, now }) {
    if (!isUnpaid(invoice)) return invoice;
    const status = unpaidStatus(invoice.dueDate, dayOf(now, business.timeZone));
    return status === invoice.status ? invoice : { ...invoice, status };
  },
};
