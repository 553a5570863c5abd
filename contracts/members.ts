import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const roleSchema = z.enum(['admin', 'staff'], 'Choose admin or staff.');
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = baseRecord.extend({
  name: z.string(),
  role: roleSchema,
  active: z.boolean(),
  userId: stored.id.nullable().optional().describe('Null until the person has joined.'),
  email: z.string().nullable().optional(),
  hourlyWageMinor: z.int().optional(),
});
export type Member = z.infer<typeof memberSchema>;

export const wageRateSchema = baseRecord.extend({
  memberId: stored.id,
  startsAt: stored.instant,
  hourlyWageMinor: z.int(),
});

const memberFields = z.object({
  name: field.requiredText,
  email: field.orBlank(field.email).optional(),
  role: roleSchema.optional(),
  hourlyWageMinor: field.amount.optional(),
});

export const memberEndpoints = {
  create: {
    route: 'POST /members',
    summary: 'Add a member by name',
    input: memberFields.extend({ id: field.id.optional() }),
    answer: memberSchema,
    status: 201,
  },
  update: {
    route: 'PATCH /members/:id',
    summary: "Change a member's name, email, role or wage",
    input: field.patchOf(memberFields),
    answer: memberSchema,
  },
  remove: {
    route: 'DELETE /members/:id',
    summary: 'Remove a member, keeping their hours',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
