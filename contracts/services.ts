import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord } from './stored';

export const serviceSchema = baseRecord.extend({
  name: z.string().describe("One of the business's `serviceTypes`."),
  priceMinor: z.int().nullable(),
  hourly: z.boolean().describe('The price is for each hour that a cleaner clocks.'),
  durationMinutes: z.int().nullable(),
  checklist: z.array(z.string()),
});
export type Service = z.infer<typeof serviceSchema>;

export const MOST_TASKS = 100;

/** A task is known by its words, so each comes once. */
export const checklistField = z
  .array(field.requiredText, 'Give a list of tasks.')
  .max(MOST_TASKS, `A checklist holds up to ${MOST_TASKS} tasks.`)
  .refine((tasks) => new Set(tasks).size === tasks.length, 'Two tasks are the same. Word them differently.');

const DURATION = 'Enter a length from 1 minute to 24 hours.';

const serviceFields = z.object({
  name: field.requiredText,
  priceMinor: field.amount.nullable().optional(),
  hourly: z.boolean('Choose true or false.').optional(),
  durationMinutes: z.int(DURATION).min(1, DURATION).max(1_440, DURATION).nullable().optional(),
  checklist: checklistField.optional(),
});

export const serviceEndpoints = {
  create: {
    route: 'POST /services',
    summary: 'Offer a service, with what it fills into the job form',
    input: serviceFields.extend({ id: field.id.optional() }),
    answer: serviceSchema,
    status: 201,
  },
  update: {
    route: 'PATCH /services/:id',
    summary: 'Change a service. Existing jobs stay as they are',
    input: field.patchOf(serviceFields),
    answer: serviceSchema,
  },
  remove: {
    route: 'DELETE /services/:id',
    summary: 'Stop offering a service',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
