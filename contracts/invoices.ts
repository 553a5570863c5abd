import * as z from 'zod';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'overdue', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

const partySchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

export const invoiceSchema = baseRecord.extend({
  number: z.string().nullable().describe('Null only on a device, until the server has numbered it.'),
  publicToken: z.string().nullable().describe('Null only on a device, like the number.'),
  customerId: stored.id,
  jobId: stored.id.nullable(),
  lines: z.array(z.object({ description: z.string(), qty: z.number(), unitPriceMinor: z.int() })),
  taxRate: z.number(),
  subtotalMinor: z.int(),
  taxMinor: z.int(),
  totalMinor: z.int(),
  paidMinor: z.int(),
  writtenOffMinor: z.int(),
  balanceMinor: z.int(),
  dueDate: stored.day,
  issueDate: stored.day.nullable(),
  parties: z.object({ from: partySchema, to: partySchema }).nullable().describe('Fixed by Send.'),
  status: invoiceStatusSchema,
  notes: z.string(),
  paymentLinkId: z.string().nullable(),
  paidAt: stored.instant.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceFilters = z.object({ status: invoiceStatusSchema, customerId: field.id }).partial();
