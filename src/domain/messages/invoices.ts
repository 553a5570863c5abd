/** An invoice by mail. Its `mail` shows how the latest one went, and `mail.id` is that message's key. */
import type { Invoice } from '@contracts/invoices';
import type { Message } from '@contracts/messages';
import { invoiceMessage } from '../invoices/message';
import { isUnpaid } from '../invoices/status';
import { invoiceView } from '../invoices/view';
import { asOf } from '../kinds';
import { get, type Steps, update } from '../records/steps';
import type { Compose, Ended } from './letter';

const invoiceOf = ({ about }: Message): Steps<Invoice | undefined> => get('invoices', Object.keys(about)[0]);

export const invoiceLetter: Compose = function* (message, sending) {
  const stored = yield* invoiceOf(message);
  if (!stored?.mail || stored.status === 'void') return null;
  const { business, publicUrl } = sending;
  const invoice = asOf('invoices', stored, sending);
  const view = invoiceView({ invoice, business, publicUrl });
  return {
    subject: `Invoice ${view.number} from ${view.from.name}`,
    paragraphs: [
      invoiceMessage(invoice, business, publicUrl),
      view.link ? view.paymentInstructions : '',
      'A PDF of the invoice is attached.',
    ],
    enclosed: view,
  };
};

export const noteOnInvoice: Ended = function* (message, state, { now }) {
  const invoice = yield* invoiceOf(message);
  if (invoice?.mail?.id !== message.key) return;
  if (state === 'dropped') {
    yield* update('invoices', invoice, { mail: null, undelivered: isUnpaid(invoice) ? 'no_email' : null });
    return;
  }
  yield* update('invoices', invoice, {
    mail: { id: invoice.mail.id, to: message.mail!.to, at: now, state },
    undelivered: state === 'failed' ? 'refused' : null,
  });
  // The invoice now waits under Not delivered, and one wrong address should be one thing to settle.
  if (message.problem === 'refused' && isUnpaid(invoice))
    yield* update('messages', message, { state: 'dismissed' });
};
