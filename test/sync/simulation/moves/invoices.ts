import { randomUUID as newId } from 'node:crypto';
import { addDays } from '@/domain/calendar/days';

const OPEN = { status: { in: ['draft', 'sent', 'overdue'] } };
const UNPAID = { status: { in: ['sent', 'overdue'] } };

export function moves({ dice: { between, chance }, now, word, edit, any, idOf, withAny }) {
  const lines = () => [
    { description: word('Clean'), qty: between(1, 3), unitPriceMinor: between(20, 90) * 100 },
  ];

  return {
    createInvoice: [
      4,
      withAny('jobs', { invoiceId: null }, (job) => ({
        id: newId(),
        customerId: job.customerId,
        jobId: job.id,
        lines: lines(),
        dueDate: addDays(now().slice(0, 10), between(-3, 14)),
      })),
    ],
    updateInvoice: [
      3,
      () => edit(any('invoices', OPEN), chance(0.5) ? { lines: lines() } : { notes: word('Note') }),
    ],
    duplicateInvoice: [1, () => ({ ...idOf('invoices'), copyId: newId() })],
    voidInvoice: [1, () => idOf('invoices', OPEN)],
    writeOffInvoice: [2, () => ({ ...idOf('invoices', UNPAID), amountMinor: between(1, 5) * 100 })],
    undoWriteOff: [1, () => idOf('invoices', { writtenOffMinor: { gt: 0 } })],
  };
}
