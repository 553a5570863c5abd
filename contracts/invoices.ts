import * as z from 'zod';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { LIMITS } from './limits';
import { baseRecord, stored } from './stored';

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'overdue', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

const partySchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

const partiesSchema = z.object({
  from: partySchema.extend({ taxName: z.string(), taxNumber: z.string() }),
  to: partySchema,
});
export type Parties = z.infer<typeof partiesSchema>;

export const invoiceLineSchema = z.object({
  description: z.string(),
  qty: z.number(),
  unitPriceMinor: z.int(),
  jobId: stored.id.optional().describe('The visit that it bills, on an invoice for several.'),
});

export const invoiceSchema = baseRecord.extend({
  number: z.string().nullable().describe('Null only on a device, until the server has numbered it.'),
  publicToken: z.string().nullable().describe('Null only on a device, like the number.'),
  customerId: stored.id,
  jobId: stored.id.nullable(),
  visit: z
    .object({ title: z.string(), day: stored.day })
    .nullable()
    .describe('The linked job as the invoice names it. Fixed by Send.'),
  lines: z.array(invoiceLineSchema),
  taxRate: z.number(),
  subtotalMinor: z.int(),
  taxMinor: z.int(),
  totalMinor: z.int(),
  paidMinor: z.int(),
  writtenOffMinor: z.int(),
  balanceMinor: z.int(),
  dueDate: stored.day,
  issueDate: stored.day.nullable(),
  parties: partiesSchema.nullable().describe('Fixed by Send.'),
  status: invoiceStatusSchema,
  notes: z.string(),
  paymentLinkId: z.string().nullable(),
  paidAt: stored.instant.nullable(),
  voidedAt: stored.instant.nullable(),
  mail: z
    .object({
      id: stored.id,
      to: z.string(),
      at: stored.instant,
      state: z.enum(['queued', 'sent', 'failed']),
    })
    .nullable()
    .describe('The last mail of it to the customer.'),
  undelivered: z
    .enum(['no_email', 'refused', 'not_sent'])
    .nullable()
    .describe('Why it has not reached its customer, until it is mailed or handed over.'),
  importId: stored.id.nullable().describe('The import that brought it, if it was issued elsewhere.'),
  exportedAt: stored.instant.nullable().describe('When it last went into a file for the accountant.'),
});
export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceLine = Invoice['lines'][number];

export const statusFilterSchema = z
  .enum([...invoiceStatusSchema.options, 'unpaid'])
  .describe('`unpaid` is sent or overdue.');
export type StatusFilter = z.infer<typeof statusFilterSchema>;

export const invoiceFilters = z
  .object({ status: statusFilterSchema, customerId: field.id, q: field.shortText })
  .partial();

const lineFields = z.object(
  {
    description: field.requiredText,
    qty: field.threeDecimals
      .positive('Enter a quantity above zero.')
      .max(1_000_000, 'A quantity is at most 1,000,000.'),
    unitPriceMinor: field.signedAmount,
    jobId: field.idOf('a job').optional(),
  },
  'Give a description, a quantity and a unit price.',
);

const invoiceFields = z.object({
  customerId: field.idOf('a customer'),
  lines: z
    .array(lineFields, 'Give a list of lines.')
    .min(1, 'Add at least one line.')
    .max(LIMITS.invoiceLines, `An invoice has at most ${LIMITS.invoiceLines} lines.`),
  dueDate: field.day,
  taxRate: field.taxRate.optional(),
  jobId: field.orBlank(field.idOf('a job')).optional(),
  notes: field.notes.optional(),
});

const tallySchema = z.object({ count: z.int(), amountMinor: z.number() });
export type Tally = z.infer<typeof tallySchema>;

const closedTotalsSchema = z.object({
  paid: tallySchema,
  void: tallySchema,
  upTo: stored.instant
    .nullable()
    .describe('The greatest `updatedAt` of any invoice, when they were counted.'),
});
export type ClosedTotals = z.infer<typeof closedTotalsSchema>;

/** What anyone with the link may know: no ids, and no way to reach the customer. */
const invoiceSummarySchema = invoiceSchema
  .pick({
    number: true,
    status: true,
    issueDate: true,
    dueDate: true,
    taxRate: true,
    subtotalMinor: true,
    taxMinor: true,
    totalMinor: true,
    paidMinor: true,
    writtenOffMinor: true,
    balanceMinor: true,
    notes: true,
    paidAt: true,
  })
  .extend({
    lines: z.array(invoiceLineSchema.omit({ jobId: true })),
    businessName: z.string(),
    customerName: z.string(),
    currency: z.string(),
    paymentInstructions: z.string(),
  });

export const invoiceEndpoints = {
  create: {
    route: 'POST /invoices',
    summary: 'Draft an invoice',
    input: invoiceFields.extend({ id: field.id.optional() }),
    answer: invoiceSchema,
    status: 201,
  },
  update: {
    route: 'PATCH /invoices/:id',
    summary: 'Change an invoice for which no money has arrived',
    input: field.patchOf(invoiceFields),
    answer: invoiceSchema,
  },
  duplicate: {
    route: 'POST /invoices/:id/duplicate',
    summary: 'Draft another invoice with the same customer and lines',
    input: z.object({ copyId: field.id.optional() }),
    answer: invoiceSchema,
    status: 201,
  },
  void: {
    route: 'POST /invoices/:id/void',
    summary: 'Void an invoice that holds no money',
    input: noInput,
    answer: invoiceSchema,
  },
  writeOff: {
    route: 'POST /invoices/:id/write-off',
    summary: 'Stop asking for the balance, or for a part of it',
    input: z.object({ amountMinor: field.amount.optional() }),
    answer: invoiceSchema,
  },
  undoWriteOff: {
    route: 'POST /invoices/:id/undo-write-off',
    summary: 'Ask again for what was written off',
    input: noInput,
    answer: invoiceSchema,
  },
  send: {
    route: 'POST /invoices/:id/payment-link',
    summary: 'Send: a draft becomes sent, and the answer is its page',
    input: noInput,
    answer: z.object({ url: z.string() }),
  },
  email: {
    route: 'POST /invoices/:id/email',
    summary: 'Mail the invoice to its customer, with the PDF. A draft becomes sent',
    input: noInput,
    answer: invoiceSchema,
  },
  handOver: {
    route: 'POST /invoices/:id/delivered',
    summary: 'Note that an undelivered invoice has reached its customer another way',
    input: noInput,
    answer: invoiceSchema,
  },
  closedTotals: {
    route: 'GET /invoices/closed-totals',
    summary: 'The count and sum of all paid and all void invoices',
    input: noInput,
    answer: closedTotalsSchema,
  },
  summary: {
    route: 'GET /public/invoices/:token',
    summary: 'A sent invoice, as its customer sees it',
    input: noInput,
    answer: invoiceSummarySchema,
  },
} as const satisfies Endpoints;
