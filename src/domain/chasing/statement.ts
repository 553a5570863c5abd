/** All that one customer still owes, on the same paper as an invoice. */
import type { Customer } from '@contracts/customers';
import type { Invoice } from '@contracts/invoices';
import type { Message } from '@contracts/messages';
import { refusal } from '@contracts/refusal';
import { CASH_TO_RECORD } from '../billing/attention';
import { dayOf } from '../calendar/days';
import { partiesOf, payUrl } from '../invoices/sending';
import { UNPAID } from '../invoices/status';
import { type InvoiceView, paperOf, partyViews } from '../invoices/view';
import { type Compose, lines, type Setting } from '../messages/letter';
import { queueMessages } from '../messages/queue';
import type { Context, Occasion } from '../records/operation';
import type { Where } from '../records/query';
import { exists, find, need, type Steps } from '../records/steps';
import { formatFor } from '../text/format';
import { AGES, debtOf } from './ageing';

export const unpaidOf = (customerId: string): Where<'invoices'> => ({ customerId, status: { in: UNPAID } });

export type Payable = Pick<Invoice, 'number' | 'publicToken' | 'balanceMinor' | 'dueDate'>;

/** A mail's paragraphs: each invoice with its link, then how else to pay. */
export function howToPay(invoices: Payable[], { business, publicUrl }: Setting): string[] {
  const { money, date } = formatFor(business);
  return [
    ...invoices.map((invoice) =>
      lines(
        `Invoice ${invoice.number}: ${money(invoice.balanceMinor)}, due on ${date(invoice.dueDate)}`,
        payUrl(publicUrl, invoice),
      ),
    ),
    business.paymentInstructions!,
  ];
}

export function statementView(
  customer: Customer | undefined,
  unpaid: Invoice[],
  { business, now }: Occasion,
): InvoiceView {
  const { money, date } = formatFor(business);
  const today = dayOf(now, business.timeZone);
  const { totalMinor, byAge } = debtOf(unpaid, today);
  return {
    title: 'Statement',
    number: date(today),
    stamp: null,
    ...partyViews(partiesOf(business, customer)),
    visit: null,
    dates: [
      { label: 'Unpaid invoices', value: String(unpaid.length) },
      { label: 'Overdue', value: money(totalMinor - byAge[0]) },
    ],
    headings: ['Invoice', 'Total', 'Settled', 'Balance'],
    lines: unpaid.map((invoice) => ({
      description: lines(
        `${invoice.number} · ${date(invoice.issueDate!)}`,
        `${invoice.dueDate < today ? 'Was due' : 'Due'} ${date(invoice.dueDate)}`,
      ),
      qty: money(invoice.totalMinor),
      unitPrice: money(invoice.totalMinor - invoice.balanceMinor),
      amount: money(invoice.balanceMinor),
    })),
    sums: AGES.flatMap(({ label }, age) => (byAge[age] > 0 ? { label, value: money(byAge[age]) } : [])),
    due: { label: 'Balance', value: money(totalMinor) },
    currency: business.currency,
    notes: '',
    paymentInstructions: business.paymentInstructions!,
    link: null,
    paper: paperOf(business.country),
    fileName: `Statement-${today}.pdf`,
  };
}

export function* mailStatement(customerId: string, context: Context): Steps<Message> {
  const { email } = yield* need('customers', customerId);
  if (!email) throw refusal('no_email', 'This customer has no email address. Add one, or share the PDF.');
  if (!(yield* exists('invoices', unpaidOf(customerId)))) {
    throw refusal('wrong_status', 'This customer owes nothing, so there is no statement to send.');
  }
  if (yield* exists('cashReports', { ...CASH_TO_RECORD, customerId })) {
    throw refusal('wrong_status', 'The crew has reported money from this customer. Record it first.');
  }
  return (yield* queueMessages('statement', [{ recipientId: customerId }], 'now', context))[0];
}

export const statementLetter: Compose = function* ({ recipientId }, sending) {
  const unpaid = yield* find('invoices', unpaidOf(recipientId), { order: { by: 'dueDate' } });
  if (unpaid.length === 0) return null;
  const view = statementView(yield* need('customers', recipientId), unpaid, sending);
  return {
    subject: `Your statement from ${sending.business.name}`,
    paragraphs: [
      `Your statement is attached. The balance on ${view.number} is ${view.due.value}.`,
      ...howToPay(unpaid, sending),
    ],
    enclosed: view,
  };
};
