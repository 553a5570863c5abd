import { randomUUID as newId } from 'node:crypto';

const paymentIds = () => Array.from({ length: 8 }, () => newId());

export function moves({ dice: { between, pick }, now, idOf, withAny }) {
  const money = () => ({
    amountMinor: between(5, 60) * 100,
    kind: pick(['cash', 'cheque']),
    receivedOn: now().slice(0, 10),
  });
  return {
    reportCash: [
      2,
      withAny('jobs', {}, ({ id, customerId }) => ({ id: newId(), jobId: id, customerId, ...money() })),
    ],
    recordCash: [
      2,
      withAny('cashReports', { status: 'open' }, ({ id }) => ({ id, paymentIds: paymentIds() })),
    ],
    dismissCash: [1, withAny('cashReports', { status: 'open' }, ({ id }) => ({ id, reason: 'A tip' }))],
    spreadPayment: [
      2,
      withAny('invoices', { status: { in: ['sent', 'overdue'] } }, ({ customerId }) => ({
        id: customerId,
        paymentIds: paymentIds(),
        ...money(),
      })),
    ],
    handOverInvoice: [1, () => idOf('invoices')],
    dealWithPayment: [1, () => idOf('payments')],
  };
}
