import * as z from 'zod';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { invoiceLineSchema, invoiceSchema } from './invoices';
import { LIMITS } from './limits';
import { paymentIds } from './payments';
import { baseRecord, stored } from './stored';

export const customerBillingSchema = z.object({
  invoicePer: z.enum(['visit', 'month'], 'Choose one invoice a visit, or one a month.'),
  taxRate: field.taxRate.nullable().describe("Null for the business's."),
  termsDays: field.termsDays.nullable().describe("Null for the business's."),
});
export type CustomerBilling = z.infer<typeof customerBillingSchema>;

const leftAs = z.enum(['cash', 'cheque'], 'Choose cash or cheque.');

export const cashReportSchema = baseRecord.extend({
  memberId: stored.id,
  jobId: stored.id.nullable().describe('Null if the job was deleted before the report arrived.'),
  customerId: stored.id.nullable().optional(),
  amountMinor: z.int(),
  kind: leftAs,
  receivedOn: stored.day,
  note: z.string(),
  status: z.enum(['open', 'recorded', 'dismissed']),
  dismissReason: z.string().nullable().optional(),
});
export type CashReport = z.infer<typeof cashReportSchema>;

export const cashReportFilters = z
  .object({ jobId: field.id, status: cashReportSchema.shape.status })
  .partial();

const snagSchema = z
  .enum(['no_price', 'still_clocked_in', 'long_hours', 'too_large'])
  .describe('What must be put right before its invoice can be made.');
export type Snag = z.infer<typeof snagSchema>;

const proposalSchema = invoiceSchema
  .pick({ customerId: true, taxRate: true, totalMinor: true, dueDate: true })
  .extend({
    month: stored.day.nullable().describe("For a monthly invoice, its month's first day."),
    lines: z.array(
      invoiceLineSchema.extend({ jobId: stored.id, day: stored.day, snag: snagSchema.nullable() }),
    ),
  });
/** An invoice that a batch would make. */
export type Proposal = z.infer<typeof proposalSchema>;

const reviewSchema = z.object({
  proposals: z.array(proposalSchema),
  waiting: z.int().describe('Visits of monthly customers whose month is not over.'),
  to: stored.day.nullable().describe('The last day covered. It is earlier than asked past 5,000 visits.'),
});
export type Review = z.infer<typeof reviewSchema>;

/** One call is one transaction, and no invoice is ever split between two. */
export const BATCH_VISITS = LIMITS.invoiceLines;

const orderSchema = z.object(
  {
    jobIds: field.idList(BATCH_VISITS, 'visits').min(1, 'Choose a visit.'),
    totalMinor: field.amount.optional().describe('As reviewed. If it has changed, nothing is billed.'),
    cashReportIds: field
      .idList(BATCH_VISITS, 'reports')
      .optional()
      .describe('Reported money to record first. With any other left open, the invoice stays a draft.'),
  },
  "Give the invoice's visits.",
);
export type Order = z.infer<typeof orderSchema>;

const outcomeSchema = z.object({
  result: z
    .enum(['mailed', 'not_delivered', 'paid', 'held', 'already_billed', 'changed'])
    .describe('`paid` has no email and needs none. `held` is a draft, until reported money is recorded.'),
  invoice: invoiceSchema.pick({ id: true, number: true, totalMinor: true }).nullable(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

const NUMBER_RANGE = 'Enter a whole number from 1 to 999,999,999.';
const numberingSchema = z.object({
  next: z.int(NUMBER_RANGE).min(1, NUMBER_RANGE).max(999_999_999, NUMBER_RANGE),
});

export const billingEndpoints = {
  unbilled: {
    route: 'GET /invoices/unbilled',
    summary: 'The invoices that would bill every unbilled visit',
    input: z.object({ to: field.day.describe('Only visits up to this day.') }).partial(),
    answer: reviewSchema,
  },
  batch: {
    route: 'POST /invoices/batch',
    summary: `Create and send invoices for up to ${BATCH_VISITS} visits`,
    input: z.object({
      invoices: z
        .array(orderSchema, 'Give a list of invoices.')
        .min(1, 'Choose an invoice.')
        .refine(
          (orders) => orders.flatMap(({ jobIds }) => jobIds).length <= BATCH_VISITS,
          `Bill at most ${BATCH_VISITS} visits at a time.`,
        ),
    }),
    answer: z.object({ outcomes: z.array(outcomeSchema).describe('In the order asked for.') }),
  },
  leaveUnbilled: {
    route: 'POST /invoices/unbilled/dismiss',
    summary: `Mark up to ${BATCH_VISITS} visits "Don't bill". Those on an invoice stay as they are`,
    input: orderSchema.pick({ jobIds: true }),
    answer: z.object({ marked: z.int() }),
  },
  numbering: {
    route: 'GET /invoices/next-number',
    summary: 'The number that the next invoice gets',
    input: noInput,
    answer: numberingSchema,
  },
  setNumbering: {
    route: 'PUT /invoices/next-number',
    summary: 'Move the next invoice number upwards',
    input: numberingSchema,
    answer: numberingSchema,
  },
  reportCash: {
    route: 'POST /cash-reports',
    summary: 'Report money left at a visit. If the job is gone, the report is kept and the 404 says so',
    input: z.object({
      id: field.id.optional(),
      jobId: field.idOf('a job'),
      customerId: field.id.optional().describe('Whose money it is, in case the job is gone.'),
      amountMinor: field.signedAmount.positive('Enter an amount above zero.'),
      kind: leftAs,
      receivedOn: field.day.optional(),
      note: field.shortText.optional(),
    }),
    answer: cashReportSchema,
    status: 201,
  },
  recordCash: {
    route: 'POST /cash-reports/:id/record',
    summary: "Record reported money on its visit's invoice, and the rest on the customer's oldest",
    input: z.object({ amountMinor: field.amount, paymentIds }).partial(),
    answer: cashReportSchema,
  },
  dismissCash: {
    route: 'POST /cash-reports/:id/dismiss',
    summary: 'Close a report without a payment, as for a tip or a mistake',
    input: z.object({ reason: field.requiredText }),
    answer: cashReportSchema,
  },
} as const satisfies Endpoints;
