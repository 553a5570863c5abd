import * as z from 'zod';
import type { Endpoints } from './endpoint';
import * as field from './fields';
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
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentFilters = z.object({ invoiceId: field.id, customerId: field.id }).partial();

export const paymentEndpoints = {
  record: {
    route: 'POST /invoices/:id/payments',
    summary: 'Mark paid: by default the whole balance, today',
    input: z
      .object({
        paymentId: field.id,
        amountMinor: field.amount,
        receivedOn: field.day,
        kind: paymentKindSchema,
        note: field.notes,
      })
      .partial(),
    answer: paymentSchema,
    status: 201,
  },
  reverse: {
    route: 'POST /payments/:id/reverse',
    summary: 'Reverse a manual payment, which reopens its invoice',
    input: z.object({ reason: field.requiredText }),
    answer: paymentSchema,
  },
} as const satisfies Endpoints;
