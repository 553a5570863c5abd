import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const placeSchema = baseRecord.extend({
  customerId: stored.id.describe("A customer's `address` is their first place, which shares their id."),
  address: z.string().optional(),
  crewNotes: z
    .string()
    .nullable()
    .describe(
      'Null until it first has any. A cleaner gets them from the day before their visit to the end of its day.',
    ),
  mergedIds: z
    .array(stored.id)
    .optional()
    .describe('The places that a merge of customers has folded into this one.'),
});
export type Place = z.infer<typeof placeSchema>;

export const placeFilters = z.object({ customerId: field.id }).partial();

const placeFields = z.object({
  address: field.address.min(1, 'Fill this in.'),
  crewNotes: field.notes.optional(),
});

export const placeEndpoints = {
  create: {
    route: 'POST /places',
    summary: 'Give a customer another address',
    input: placeFields.extend({ id: field.id.optional(), customerId: field.idOf('a customer') }),
    answer: placeSchema,
    status: 201,
  },
  update: {
    route: 'PATCH /places/:id',
    summary: 'Change a place. Its coming visits follow a new address',
    input: field.patchOf(placeFields),
    answer: placeSchema,
  },
  remove: {
    route: 'DELETE /places/:id',
    summary: "Delete a place other than the customer's first. Its jobs keep their address",
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
