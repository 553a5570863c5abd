import * as z from 'zod';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { LIMITS } from './limits';
import { baseRecord, stored } from './stored';

const paymentKindSchema = z.enum(['card', 'cash', 'cheque', 'transfer', 'other']);

export const paymentSchema = baseRecord.extend({
  invoiceId: stored.id,
  customerId: stored.id,
  amountMinor: z.int(),
  method: z.enum(['online', 'manual']),
  kind: paymentKindSchema,
  providerRef: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  receivedOn: stored.day,
  note: z.string(),
  recordedBy: stored.id.nullable(),
  reversalReason: z.string().nullable(),
  refundedMinor: z.int(),
  disputed: z.boolean(),
  needsRefund: z.boolean().describe('It arrived for an invoice that no longer asked for it.'),
  toReview: z
    .enum(['unwanted', 'disputed', 'restored'])
    .nullable()
    .describe('Until an admin has dealt with it.'),
  spreadId: stored.id.nullable().describe('Shared by the parts of one sum that paid several invoices.'),
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentFilters = z.object({ invoiceId: field.id, customerId: field.id }).partial();

export const paymentIds = field
  .idList(LIMITS.largestPage, 'payments')
  .describe('Ids for the payments that it makes, in order.');

const receiptFields = z
  .object({ receivedOn: field.day, kind: paymentKindSchema, note: field.notes })
  .partial();
export type ReceiptInput = z.infer<typeof receiptFields>;

export const paymentEndpoints = {
  record: {
    route: 'POST /invoices/:id/payments',
    summary: 'Mark paid: by default the whole balance, today',
    input: receiptFields.extend({ paymentId: field.id.optional(), amountMinor: field.amount.optional() }),
    answer: paymentSchema,
    status: 201,
  },
  spread: {
    route: 'POST /customers/:id/payments',
    summary: "Spread one sum over a customer's unpaid invoices, oldest first",
    input: receiptFields.extend({ amountMinor: field.amount, paymentIds: paymentIds.optional() }),
    answer: z.object({ payments: z.array(paymentSchema) }),
    status: 201,
  },
  dealtWith: {
    route: 'POST /payments/:id/dealt-with',
    summary: 'Mark a flagged or disputed payment as dealt with',
    input: noInput,
    answer: paymentSchema,
  },
  reverse: {
    route: 'POST /payments/:id/reverse',
    summary:
      'Reverse a manual payment, which reopens its invoice. The other parts of a spread sum go with it',
    input: z.object({ reason: field.requiredText }),
    answer: paymentSchema,
  },
} as const satisfies Endpoints;
