import type { InputOf } from '@contracts/endpoint';
import { type Invoice, invoiceEndpoints } from '@contracts/invoices';
import { fieldRefusal } from '@contracts/refusal';
import { dueDateFor, taxRateFor } from '../billing/terms';
import { closeCheckout } from '../payments/checkouts';
import { type Context, operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { given, insert, need, type Steps, update } from '../records/steps';
import { amend, partOfBalance } from './balance';
import { billedJobIds, jobsToBill, linkJobs, releaseJobs, visitOf } from './billedJob';
import { newDraft } from './draft';
import { takeNumbers } from './numbers';
import { editRefusal, voidRefusal } from './status';
import { checkedTotals } from './totals';

function* draftInvoice(input: InputOf<typeof invoiceEndpoints.create>, context: Context): Steps<Invoice> {
  const { business, newId } = context;
  const { id = newId(), jobId = null, notes = '', customerId, lines, dueDate } = input;
  const customer = yield* need('customers', customerId, 'customerId');
  const taxRate = input.taxRate ?? taxRateFor(customer, business);
  const jobs = yield* jobsToBill(billedJobIds({ jobId, lines }), customerId);
  const linked = jobs.find((job) => job.id === jobId);
  const visit = linked ? visitOf(linked, business) : null;
  const [number] = yield* takeNumbers(1);
  const content = { number, customerId, jobId, visit, lines, taxRate, dueDate, notes };
  const invoice = yield* insert('invoices', id, newDraft(content, context));
  yield* linkJobs(jobs, id);
  return invoice;
}

/** Frees the visits that an edit takes off, and bills those that it adds. Answers with the linked job as named. */
function* relink(before: Invoice, after: Invoice, { business }: Context): Steps<Invoice['visit']> {
  const [had, has] = [before, after].map(billedJobIds);
  const changes = (id: string): boolean =>
    before.customerId !== after.customerId || !had.includes(id) || !has.includes(id);
  yield* releaseJobs(had.filter(changes));
  yield* linkJobs(yield* jobsToBill(has.filter(changes), after.customerId), after.id);
  if (after.jobId === before.jobId) return before.visit;
  return after.jobId ? visitOf(yield* need('jobs', after.jobId, 'jobId'), business) : null;
}

export function* voidInvoice(invoice: Invoice, context: Context): Steps<Invoice> {
  const refused = voidRefusal(invoice);
  if (refused) throw refused;
  yield* releaseJobs(billedJobIds(invoice));
  yield* closeCheckout(invoice);
  return yield* amend(invoice, { status: 'void', voidedAt: context.now, writtenOffMinor: 0 }, context);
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

      const visit = yield* relink(invoice, edited, context);
      yield* closeCheckout(invoice);
      return yield* amend(invoice, { ...given(input), ...totals, visit }, context);
    },
  }),

  duplicateInvoice: operation(invoiceEndpoints.duplicate, {
    ...ON_INVOICES,
    label: 'Invoice duplicated',
    *run({ id, copyId }, context) {
      const { customerId, lines: billed, taxRate, notes } = yield* need('invoices', id);
      const lines = billed.map(({ jobId: _jobId, ...line }) => line);
      const dueDate = dueDateFor(yield* need('customers', customerId, 'customerId'), context);
      return yield* draftInvoice({ id: copyId, customerId, lines, taxRate, notes, dueDate }, context);
    },
  }),

  voidInvoice: operation(invoiceEndpoints.void, {
    ...ON_INVOICES,
    label: 'Invoice voided',
    *run({ id }, context) {
      return yield* voidInvoice(yield* need('invoices', id), context);
    },
  }),

  handOverInvoice: operation(invoiceEndpoints.handOver, {
    ...ON_INVOICES,
    label: 'Invoice marked as delivered',
    *run({ id }) {
      return yield* update('invoices', yield* need('invoices', id), { undelivered: null });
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
