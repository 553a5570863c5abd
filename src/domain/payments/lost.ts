/** Money from a checkout that was lost in a restore. Its invoice may have been lost too, or be an older version. */
import type { Invoice, InvoiceLine } from '@contracts/invoices';
import { matchCustomer } from '../customers/matching';
import { customerNow } from '../customers/merged';
import { newCustomer } from '../customers/newCustomer';
import { amend } from '../invoices/balance';
import { billedJobIds, linkJobs } from '../invoices/billedJob';
import { newDraft } from '../invoices/draft';
import { INVOICE_COUNTER, takeNumbers } from '../invoices/numbers';
import { issue } from '../invoices/sending';
import { editRefusal, isUnpaid } from '../invoices/status';
import { totalsOf } from '../invoices/totals';
import type { Context } from '../records/operation';
import { exists, find, get, insert, nextNumber, type Steps, update } from '../records/steps';
import { formatFor } from '../text/format';
import { closeCheckout } from './checkouts';
import type { Charge, InvoiceOutline } from './events';
import { receiveCharge, sentences, testModeNote } from './online';

const REBUILT =
  'This invoice was lost in a restore, and has been rebuilt from Stripe with its total and tax.';
const CHANGED =
  'A change to this invoice was lost in a restore. Its total and tax have come back from Stripe.';

export function outlineOf(invoice: Invoice): InvoiceOutline {
  const { number, id, businessId, updatedAt, customerId, subtotalMinor, taxRate, dueDate } = invoice;
  return {
    number: number!,
    id,
    businessId,
    updatedAt,
    customerId,
    subtotalMinor,
    taxRate,
    dueDate,
    issueDate: invoice.issueDate!,
    publicToken: invoice.publicToken!,
    jobIds: billedJobIds(invoice),
  };
}

/** The number that the customer knows, unless it has been given out again meanwhile. */
function* reclaimNumber(number: string): Steps<string> {
  if (yield* exists('invoices', { number })) return (yield* takeNumbers(1))[0]!;
  const place = Number(/^INV-(\d{4,7})$/.exec(number)?.[1]);
  const used = (yield* nextNumber(INVOICE_COUNTER, 0))!;
  if (place > used) yield* nextNumber(INVOICE_COUNTER, place - used);
  return number;
}

function* customerIdOf(
  { customerId, number }: InvoiceOutline,
  { payer }: Charge,
  context: Context,
): Steps<string> {
  const { country } = context.business;
  const known = (yield* customerNow(customerId)) ?? (yield* matchCustomer(payer, country));
  const fields = newCustomer({ name: payer.name || `Customer of ${number}`, email: payer.email }, country);
  return (known ?? (yield* insert('customers', context.newId(), fields))).id;
}

/** The backup's draft, whose customer may have been changed since, or an empty one behind the same link. */
function* draftFor(
  held: Invoice | undefined,
  outline: InvoiceOutline,
  charge: Charge,
  context: Context,
): Steps<Invoice> {
  const customerId = yield* customerIdOf(outline, charge, context);
  if (held) return yield* update('invoices', held, { customerId });
  const { id, taxRate, dueDate, publicToken } = outline;
  const number = yield* reclaimNumber(outline.number);
  const draft = newDraft({ number, customerId, lines: [], taxRate, dueDate }, context);
  return yield* insert('invoices', id, { ...draft, publicToken });
}

/** Its visits count as billed again, so that nobody is billed twice. One more line makes up the subtotal. */
function* fillOut(invoice: Invoice, outline: InvoiceOutline, context: Context): Steps<Invoice> {
  const { number, jobIds, subtotalMinor, taxRate, dueDate, issueDate } = outline;
  const visits = yield* find('jobs', { id: { in: jobIds }, invoiceId: null }, { order: { by: 'start' } });
  const lines: InvoiceLine[] = [
    ...invoice.lines,
    ...visits.map((job) => ({
      description: job.title,
      qty: 1,
      unitPriceMinor: job.priceMinor!,
      jobId: job.id,
    })),
  ];
  const rest = subtotalMinor - totalsOf(lines, taxRate).subtotalMinor;
  const description = lines.length > 0 ? 'Other items and changes' : `Invoice ${number}`;
  if (rest !== 0) lines.push({ description, qty: 1, unitPriceMinor: rest });

  const filled = yield* amend(invoice, { lines, taxRate, dueDate, ...totalsOf(lines, taxRate) }, context);
  yield* linkJobs(visits, invoice.id);
  return yield* update('invoices', yield* issue(filled, context), { issueDate });
}

/** Records the money, once, and asks an admin to look wherever something had to be pieced together. */
export function* receiveLostCharge(charge: Charge, outline: InvoiceOutline, context: Context): Steps<void> {
  const { providerRef, amountMinor } = charge;
  if (yield* exists('payments', { providerRef })) return;

  const held = yield* get('invoices', outline.id);
  let invoice = held && held.status !== 'draft' ? held : yield* draftFor(held, outline, charge, context);
  const isBehind = invoice.status === 'draft' || invoice.updatedAt < outline.updatedAt;
  if (isBehind && !editRefusal(invoice)) invoice = yield* fillOut(invoice, outline, context);
  yield* closeCheckout(invoice);
  yield* receiveCharge(charge, { ...charge, invoiceId: invoice.id }, context);

  // A checkout is for the whole balance, so what it leaves had been settled in another way.
  const rest = invoice.balanceMinor - amountMinor;
  const note = sentences(
    held ? held.totalMinor !== invoice.totalMinor && CHANGED : REBUILT,
    rest > 0 &&
      `The other ${formatFor(context.business).money(rest)} had been paid or written off. Enter that again.`,
  );
  if (!note || rest < 0 || !isUnpaid(invoice)) return;
  const [payment] = yield* find('payments', { providerRef });
  yield* update('payments', payment, {
    needsRefund: false,
    toReview: 'restored',
    note: sentences(note, testModeNote(charge)),
  });
}
