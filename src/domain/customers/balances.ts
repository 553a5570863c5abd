import type { Invoice } from '@contracts/invoices';
import type { Payment } from '@contracts/payments';
import { isUnpaid } from '../invoices/status';
import { sum } from '../money/amounts';

/** What is left on sent and overdue invoices, by customer id. A draft asks for nothing yet. */
export function owedByCustomer(invoices: Invoice[]): Map<string, number> {
  const owed = new Map<string, number>();
  for (const { customerId, balanceMinor } of invoices.filter(isUnpaid)) {
    owed.set(customerId, (owed.get(customerId) ?? 0) + balanceMinor);
  }
  return owed;
}

/** Money that arrived and has not been given back. */
export const paidToDate = (payments: Payment[]): number =>
  sum(
    payments
      .filter(({ status }) => status === 'succeeded')
      .map(({ amountMinor, refundedMinor }) => amountMinor - refundedMinor),
  );
