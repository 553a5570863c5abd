import { randomUUID as newId } from 'node:crypto';
import { addDays } from '@/domain/calendar/days';

const OPEN = { status: { in: ['draft', 'sent', 'overdue'] } };

export function moves({ dice: { between, chance }, now, idOf, withAny }) {
  return {
    recordPayment: [
      4,
      withAny('invoices', OPEN, ({ id, balanceMinor }) => ({
        id,
        paymentId: newId(),
        amountMinor: chance(0.5) ? balanceMinor : between(1, balanceMinor),
        receivedOn: addDays(now().slice(0, 10), -1),
      })),
    ],
    reversePayment: [1, () => ({ ...idOf('payments'), reason: 'Bounced' })],
  };
}
