import * as z from 'zod';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const paymentKindSchema = z.enum(['card', 'cash', 'cheque', 'transfer', 'other']);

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
