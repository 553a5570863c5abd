import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { stored } from './stored';

export const MOST_PEOPLE_FOUND = 20;

/** Someone whose details the business holds. */
const heldPersonSchema = z.object({
  id: stored.id.describe("A customer's, or for a requester that of their booking request."),
  standing: z
    .enum(['customer', 'deleted', 'requester'])
    .describe('A requester sent a booking request that was not accepted.'),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});
export type HeldPerson = z.infer<typeof heldPersonSchema>;

const holdingsSchema = heldPersonSchema.extend({
  customerId: stored.id.nullable().describe('For a requester: the customer with the same email or phone.'),
  counts: z.object({
    requests: z.int(),
    jobs: z.int(),
    files: z.int(),
    comingJobs: z.int().describe('Erasing cancels them.'),
    unbilledJobs: z.int().describe('Once erased, they can no longer be invoiced.'),
    draftInvoices: z.int().describe('Erasing voids them.'),
    issuedInvoices: z.int().describe('They stay as issued.'),
    unpaidInvoices: z.int().describe('While there are any, erasing is refused.'),
  }),
});
export type Holdings = z.infer<typeof holdingsSchema>;

export const erasureEndpoints = {
  search: {
    route: 'GET /people',
    summary: `Find up to ${MOST_PEOPLE_FOUND} customers, deleted ones too, and senders of booking requests`,
    input: z.object({ q: field.shortText.optional() }),
    answer: z.object({ items: z.array(heldPersonSchema), next: z.null() }),
  },
  preview: {
    route: 'GET /people/:id',
    summary: 'What erasing a customer, or the sender of a booking request, would affect',
    input: noInput,
    answer: holdingsSchema,
  },
  erase: {
    route: 'POST /people/:id/erase',
    summary: "Erase the personal details of a customer, or of a request's sender. Issued invoices stay",
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
