import * as z from 'zod';
import { customerBillingSchema } from './billing';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const customerSchema = baseRecord.extend({
  name: z.string(),
  phone: z.string().nullable(),
  phoneKey: z.string().nullable().optional().describe('The phone number in one spelling, for matching.'),
  email: z.string().nullable().optional(),
  address: z.string().nullable().optional(),
  notes: z.string().optional(),
  billing: customerBillingSchema.nullable().optional(),
  mutedMessages: z.array(z.string()).optional().describe('The kinds of mail that they are never sent.'),
  mergedIds: z.array(stored.id).optional().describe('The customers who have been merged into this one.'),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerFilters = z.object({ q: field.shortText }).partial();

const customerFields = z.object({
  name: field.requiredText,
  email: field.orBlank(field.email).optional(),
  phone: field.orBlank(field.phone).optional(),
  address: field.orBlank(field.address).optional(),
  notes: field.notes.optional(),
});

export const customerEndpoints = {
  create: {
    route: 'POST /customers',
    summary: 'Add a customer',
    input: customerFields.extend({ id: field.id.optional() }),
    answer: customerSchema,
    status: 201,
  },
  update: {
    route: 'PATCH /customers/:id',
    summary: 'Change a customer',
    input: field.patchOf(
      customerFields.extend({
        billing: customerBillingSchema.nullable(),
        mutedMessages: z
          .array(field.requiredText, 'Give a list of kinds of mail.')
          .max(50, 'Name at most 50.'),
      }),
    ),
    answer: customerSchema,
  },
  merge: {
    route: 'POST /customers/:id/merge',
    summary: 'Merge another customer into this one, history and all',
    input: z.object({ otherId: field.idOf('the other customer') }),
    answer: customerSchema,
  },
  remove: {
    route: 'DELETE /customers/:id',
    summary: 'Delete a customer who has no open invoice',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
