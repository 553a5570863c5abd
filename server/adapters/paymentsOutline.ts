/** An invoice's outline, as a checkout's metadata: up to 50 values of 500 characters. */
import * as z from 'zod';
import type { InvoiceOutline } from '@/domain/payments/events';

const keyOf = (index: number): string => `crewlark_${index}`;

const outlineSchema = z.object({
  number: z.string(),
  id: z.guid(),
  businessId: z.guid(),
  updatedAt: z.iso.datetime(),
  customerId: z.guid(),
  subtotalMinor: z.int(),
  taxRate: z.number(),
  dueDate: z.iso.date(),
  issueDate: z.iso.date(),
  publicToken: z.string(),
  jobIds: z.array(z.guid()),
});

export function outlineForm(outline: InvoiceOutline): Record<string, string> {
  const parts = JSON.stringify(outline).match(/.{1,500}/gsu)!;
  return Object.fromEntries(parts.map((part, index) => [`metadata[${keyOf(index)}]`, part]));
}

export function outlineIn(metadata: Record<string, string>): InvoiceOutline | undefined {
  const parts = Object.keys(metadata).map((_, index) => metadata[keyOf(index)]);
  try {
    return outlineSchema.parse(JSON.parse(parts.join('')));
  } catch {
    // The account may sell other things too.
    return undefined;
  }
}
