import type { Business } from '@contracts/business';
import type { Customer } from '@contracts/customers';
import type { Invoice, Parties } from '@contracts/invoices';
import { refusal } from '@contracts/refusal';
import { cashWith, RECORD_CASH_FIRST } from '../billing/cash';
import { dayOf } from '../calendar/days';
import { customerName } from '../customers/names';
import { addMessages } from '../messages/queue';
import type { Context, Occasion } from '../records/operation';
import { exists, get, need, type Steps, update } from '../records/steps';
import { amend } from './balance';
import { visitOf } from './billedJob';

export const partiesOf = (business: Business, customer: Customer | undefined): Parties => ({
  from: {
    name: business.name,
    address: business.address,
    email: business.replyToEmail,
    phone: business.phone,
    taxName: business.taxName!,
    taxNumber: business.taxNumber!,
  },
  to: {
    name: customerName(customer),
    address: customer?.address ?? '',
    email: customer?.email ?? null,
    phone: customer?.phone ?? null,
  },
});

export const payUrl = (publicUrl: string, { publicToken }: Pick<Invoice, 'publicToken'>): string =>
  `${publicUrl}/pay/${publicToken}`;

/** Fixes a draft's date and parties. An invoice that has been sent stays as it is. */
export function* issue(invoice: Invoice, occasion: Occasion): Steps<Invoice> {
  if (invoice.status !== 'draft') return invoice;
  const { business, now } = occasion;
  const job = invoice.jobId && (yield* get('jobs', invoice.jobId));
  const fixed = {
    issueDate: dayOf(now, business.timeZone),
    parties: partiesOf(business, yield* need('customers', invoice.customerId)),
    visit: job ? visitOf(job, business) : invoice.visit,
  };
  return yield* amend(invoice, { ...fixed, status: 'sent' }, occasion);
}

export function* sendInvoice(id: string, occasion: Occasion): Steps<Invoice> {
  const invoice = yield* need('invoices', id);
  if (invoice.status === 'void') throw refusal('wrong_status', 'This invoice is void, so it cannot be sent.');
  if (invoice.balanceMinor > 0 && (yield* exists('cashReports', cashWith(invoice)))) {
    throw refusal('payment_pending', RECORD_CASH_FIRST);
  }
  return yield* issue(invoice, occasion);
}

export const queuedMail = (to: string, { newId, now }: Context): Invoice['mail'] => ({
  id: newId(),
  to,
  at: now,
  state: 'queued',
});

/** Queues the mail that each of these invoices has just been given, if any. */
export function* queueMails(invoices: Invoice[], context: Context): Steps<void> {
  const wanted = invoices.flatMap(({ id, customerId, mail }) =>
    mail ? { recipientId: customerId, key: mail.id, about: { [id]: null } } : [],
  );
  yield* addMessages('invoice', wanted, 'now', context);
}

/** To the address that the customer has now, so that a mistyped one can be corrected after Send. */
export function* emailInvoice(id: string, context: Context): Steps<Invoice> {
  const invoice = yield* sendInvoice(id, context);
  const to = (yield* get('customers', invoice.customerId))?.email;
  if (!to) throw refusal('no_email', 'This customer has no email address. Add one, or share the link.');
  const onItsWay = yield* update('invoices', invoice, { mail: queuedMail(to, context), undelivered: null });
  yield* queueMails([onItsWay], context);
  return onItsWay;
}
