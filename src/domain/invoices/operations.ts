import type { InputOf } from '@contracts/endpoint';
import { type Invoice, invoiceEndpoints } from '@contracts/invoices';
import { fieldRefusal } from '@contracts/refusal';
import { closeCheckout } from '../payments/checkouts';
import { type Context, operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { given, insert, need, nextNumber, type Steps, update } from '../records/steps';
import { amend, partOfBalance } from './balance';
import { jobToBill, releaseJob, visitOf } from './billedJob';
import { editRefusal, usualDueDate, voidRefusal } from './status';
import { checkedTotals } from './totals';

function* draftInvoice(
  input: InputOf<typeof invoiceEndpoints.create>,
  { business, newId }: Context,
): Steps<Invoice> {
  const { id = newId(), jobId = null, taxRate = business.defaultTaxRate!, notes = '' } = input;
  const { customerId, lines, dueDate } = input;
  const totals = checkedTotals(lines, taxRate);
  yield* need('customers', customerId, 'customerId');
  const job = yield* jobToBill({ id, jobId, customerId });
  const place = yield* nextNumber('invoices');
  const invoice = yield* insert('invoices', id, {
    number: place ? `INV-${String(place).padStart(4, '0')}` : null,
    // A UUID's 122 random bits, which only the server ever draws.
    publicToken: place ? newId().replace(/-/g, '') : null,
    customerId,
    jobId,
    visit: job && visitOf(job, business),
    lines,
    taxRate,
    ...totals,
    paidMinor: 0,
    writtenOffMinor: 0,
    balanceMinor: totals.totalMinor,
    dueDate,
    issueDate: null,
    parties: null,
    status: 'draft',
    notes,
    paymentLinkId: null,
    paidAt: null,
    voidedAt: null,
    mail: null,
  });
  if (job) yield* update('jobs', job, { invoiceId: id });
  return invoice;
}

const ON_INVOICES = { kind: 'invoices', permission: 'invoices:manage' } as const;

export const invoiceOperations = {
  createInvoice: operation(invoiceEndpoints.create, {
    ...ON_INVOICES,
    label: 'New invoice',
    run: draftInvoice,
  }),

  updateInvoice: operation(invoiceEndpoints.update, {
    ...ON_INVOICES,
    label: 'Invoice changed',
    *run({ id, was, ...input }, context) {
      const invoice = yield* need('invoices', id);
      const refused = editRefusal(invoice);
      if (refused) throw refused;
      refuseConflict('invoices', invoice, { was, ...input }, context);

      const edited = { ...invoice, ...given(input) };
      const totals = checkedTotals(edited.lines, edited.taxRate);
      if (edited.customerId !== invoice.customerId) {
        yield* need('customers', edited.customerId, 'customerId');
        // The first customer holds its link, and would see the second one's name and address there.
        if (invoice.status !== 'draft') {
          const message = 'This invoice has been sent, so its customer stays. Void it and make another.';
          throw fieldRefusal('customerId', message, 'wrong_status');
        }
      }

      let { visit } = invoice;
      if (edited.jobId !== invoice.jobId || edited.customerId !== invoice.customerId) {
        const job = yield* jobToBill(edited);
        yield* releaseJob(invoice);
        if (job) yield* update('jobs', job, { invoiceId: id });
        visit = job && visitOf(job, context.business);
      }
      yield* closeCheckout(invoice);
      return yield* amend(invoice, { ...given(input), ...totals, visit }, context);
    },
  }),

  duplicateInvoice: operation(invoiceEndpoints.duplicate, {
    ...ON_INVOICES,
    label: 'Invoice duplicated',
    *run({ id, copyId }, context) {
      const { customerId, lines, taxRate, notes } = yield* need('invoices', id);
      const dueDate = usualDueDate(context);
      return yield* draftInvoice({ id: copyId, customerId, lines, taxRate, notes, dueDate }, context);
    },
  }),

  voidInvoice: operation(invoiceEndpoints.void, {
    ...ON_INVOICES,
    label: 'Invoice voided',
    *run({ id }, context) {
      const invoice = yield* need('invoices', id);
      const refused = voidRefusal(invoice);
      if (refused) throw refused;
      yield* releaseJob(invoice);
      yield* closeCheckout(invoice);
      return yield* amend(invoice, { status: 'void', voidedAt: context.now, writtenOffMinor: 0 }, context);
    },
  }),

  writeOffInvoice: operation(invoiceEndpoints.writeOff, {
    ...ON_INVOICES,
    label: 'Balance written off',
    *run({ id, amountMinor }, context) {
      const invoice = yield* need('invoices', id);
      const writtenOffMinor = invoice.writtenOffMinor + partOfBalance(invoice, amountMinor, context);
      yield* closeCheckout(invoice);
      return yield* amend(invoice, { writtenOffMinor }, context);
    },
  }),

  undoWriteOff: operation(invoiceEndpoints.undoWriteOff, {
    ...ON_INVOICES,
    label: 'Write-off undone',
    *run({ id }, context) {
      return yield* amend(yield* need('invoices', id), { writtenOffMinor: 0 }, context);
    },
  }),
};
