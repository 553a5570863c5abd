import * as z from 'zod';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const timeFlagSchema = z.enum(['long', 'overlap', 'no_wage', 'future', 'job_missing']);
export type TimeFlag = z.infer<typeof timeFlagSchema>;

const workedSchema = z.object({
  jobId: stored.id.nullable(),
  clockIn: stored.instant,
  clockOut: stored.instant.nullable(),
  wageRateMinor: z.int(),
});

export const timeEntrySchema = baseRecord.extend({
  memberId: stored.id,
  ...workedSchema.shape,
  day: stored.day.describe('The day on which it began.'),
  minutes: z.int().describe('Zero while it runs.'),
  wageMinor: z.int(),
  flags: z.array(timeFlagSchema),
  clearedFlags: z.array(timeFlagSchema),
  editedBy: stored.id.nullable(),
  editReason: z.string().nullable(),
  edits: z.array(z.object({ at: stored.instant, by: stored.id, reason: z.string(), before: workedSchema })),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const timeEntryFilters = z
  .object({ from: field.day, to: field.day, memberId: field.id, jobId: field.id })
  .partial();

const claimStatusSchema = z.enum(['waiting', 'approved', 'declined']);

/** Times that wait for an admin: proposed by a member, or from a clock action that had to be refused. */
export const timeClaimSchema = baseRecord.extend({
  memberId: stored.id,
  entryId: stored.id.nullable(),
  jobId: stored.id.nullable(),
  clockIn: stored.instant.nullable(),
  clockOut: stored.instant.nullable(),
  source: z.enum(['proposed', 'clock']),
  reason: z.string(),
  status: claimStatusSchema,
});
export type TimeClaim = z.infer<typeof timeClaimSchema>;

export const timeClaimFilters = z.object({ status: claimStatusSchema, memberId: field.id }).partial();
