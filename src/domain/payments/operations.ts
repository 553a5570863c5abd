/** Manual payments. They move the invoice by their own amount, since a device may not hold its older payments. */
import { paymentEndpoints } from '@contracts/payments';
import { refusal } from '@contracts/refusal';
import { dayOf, instantAt } from '../calendar/days';
import { amend, partOfBalance } from '../invoices/balance';
import { operation } from '../records/operation';
import { insert, need, update } from '../records/steps';
import { closeCheckout } from './checkouts';

export const paymentOperations = {
  recordPayment: operation(paymentEndpoints.record, {
    kind: 'invoices',
    permission: 'payments:manage',
    label: 'Payment recorded',
    *run({ id, ...input }, context) {
      const { business, actor, now, newId } = context;
      const today = dayOf(now, business.timeZone);
      const { paymentId = newId(), receivedOn = today, kind = 'other', note = '' } = input;
      const invoice = yield* need('invoices', id);
      const amountMinor = partOfBalance(invoice, input.amountMinor, context);
      const paidAt = receivedOn === today ? now : instantAt(receivedOn, '12:00', business.timeZone);

      yield* closeCheckout(invoice);
      yield* amend(invoice, { paidMinor: invoice.paidMinor + amountMinor, paidAt }, context);
      return yield* insert('payments', paymentId, {
        invoiceId: id,
        customerId: invoice.customerId,
        amountMinor,
        method: 'manual',
        kind,
        providerRef: null,
        status: 'succeeded',
        receivedOn,
        note,
        recordedBy: actor.id,
        reversalReason: null,
        refundedMinor: 0,
        disputed: false,
        needsRefund: false,
        toReview: null,
        spreadId: null,
      });
    },
  }),

  reversePayment: operation(paymentEndpoints.reverse, {
    kind: 'payments',
    permission: 'payments:manage',
    label: 'Payment reversed',
    *run({ id, reason }, context) {
      const payment = yield* need('payments', id);
      if (payment.method === 'online') {
        throw refusal('wrong_status', 'This was paid online. Refund it in Stripe instead.');
      }
      if (payment.reversalReason) throw refusal('wrong_status', 'This payment has been reversed already.');
      const invoice = yield* need('invoices', payment.invoiceId);
      yield* amend(invoice, { paidMinor: invoice.paidMinor - payment.amountMinor }, context);
      return yield* update('payments', payment, { status: 'failed', reversalReason: reason });
    },
  }),
};
