import * as z from 'zod';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { byKind, KINDS, type Rows } from './kinds';
import { stored, tombstoneSchema } from './stored';

const cursor = field.text(1_000);

const rowsSchema = z
  .object(byKind((kind) => z.array(z.union([KINDS[kind].schema, tombstoneSchema]))))
  .partial() as z.ZodType<Rows>;

const syncPageSchema = z.object({
  rows: rowsSchema,
  cursor: z.string().describe('Save it after the rows, and send it with the next call.'),
  more: z.boolean().describe('Call again at once.'),
  epoch: z.string().optional().describe('It changes when the server has been restored from a backup.'),
  days: z
    .object({ from: stored.day, to: stored.day })
    .optional()
    .describe('On the last page of a first sync: the dates whose jobs and hours came whole.'),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const WAIT_SECONDS = 25;

/** A request that names an epoch here is answered with 410, and does nothing, once there is a newer one. */
export const EPOCH_HEADER = 'sync-epoch';

export const syncEndpoints = {
  pull: {
    route: 'GET /sync',
    summary: 'Without a cursor, the working set. With one, every change since',
    input: z.object({ cursor: cursor.optional() }),
    answer: syncPageSchema,
  },
  wait: {
    route: 'GET /sync/wait',
    summary: `Answer once there is something past the cursor, or after ${WAIT_SECONDS} seconds`,
    input: z.object({ cursor }),
    answer: z.object({ changed: z.boolean() }),
  },
} as const satisfies Endpoints;
