/** "Payment received". It waits for quiet, so a slip can be reversed, and a cheque for five invoices is one mail. */
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import type { Payment } from '@contracts/payments';
import { payUrl } from '../invoices/sending';
import { sum } from '../money/amounts';
import type { Context } from '../records/operation';
import { find, type Steps } from '../records/steps';
import { formatFor } from '../text/format';
import { type Compose, type Letter, lines } from './letter';
import { tellCustomers } from './queue';
import { isOn } from './topics';

type Credited = Pick<Invoice, 'number' | 'publicToken' | 'balanceMinor'> & { amountMinor: number };

function receiptWords(credited: Credited[], business: Business, publicUrl: string): Letter {
  const { money } = formatFor(business);
  const total = money(sum(credited.map(({ amountMinor }) => amountMinor)));
  return {
    subject: `Payment received: ${total}`,
    paragraphs: [
      `Thank you. We have received your payment of ${total}.`,
      ...credited.map((invoice) => {
        const left = invoice.balanceMinor > 0 ? money(invoice.balanceMinor) : 'Nothing';
        return lines(
          `${money(invoice.amountMinor)} for invoice ${invoice.number}. ${left} is left to pay.`,
          payUrl(publicUrl, invoice),
        );
      }),
    ],
  };
}

const isKept = (payment?: Payment): payment is Payment =>
  payment?.status === 'succeeded' && !payment.needsRefund;

export function* hearOfPayments(
  changes: { before?: Payment; after?: Payment }[],
  context: Context,
): Steps<void> {
  const received = changes.flatMap(({ before, after }) =>
    isKept(after) && (!before || before.status === 'pending') ? after : [],
  );
  if (received.length === 0 || !isOn(context.business, 'paymentReceived')) return;
  // An invoice that is on its way by mail already says what has been paid.
  const invoices = yield* find('invoices', { id: { in: received.map(({ invoiceId }) => invoiceId) } });
  const onTheirWay = new Set(invoices.filter(({ mail }) => mail?.state === 'queued').map(({ id }) => id));
  const news = received.filter(({ invoiceId }) => !onTheirWay.has(invoiceId));
  yield* tellCustomers(
    { kind: 'paymentReceived', topics: ['paymentReceived'], when: 'whenQuiet' },
    news,
    context,
  );
}

export const receiptLetter: Compose = function* ({ about }, { business, publicUrl, wants }) {
  const payments = (yield* find('payments', { id: { in: Object.keys(about) } })).filter(isKept);
  if (!wants('paymentReceived') || payments.length === 0) return null;
  const invoices = yield* find(
    'invoices',
    { id: { in: payments.map(({ invoiceId }) => invoiceId) } },
    { order: { by: 'dueDate' } },
  );
  const credited = invoices.map((invoice) => ({
    ...invoice,
    amountMinor: sum(
      payments.map(({ invoiceId, amountMinor }) => (invoiceId === invoice.id ? amountMinor : 0)),
    ),
  }));
  return receiptWords(credited, business, publicUrl);
};
