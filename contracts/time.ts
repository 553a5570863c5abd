import * as z from 'zod';
import { type Endpoints, noAnswer } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const timeFlagSchema = z.enum(
  ['long', 'overlap', 'no_wage', 'future', 'past', 'backwards', 'job_missing', 'long_break'],
  'Name a flag that an entry can have.',
);
export type TimeFlag = z.infer<typeof timeFlagSchema>;

const breakSchema = z.object({
  start: stored.instant,
  end: stored.instant.nullable().describe('Null if it lasts until the clock-out.'),
});
export type Break = z.infer<typeof breakSchema>;

const workedSchema = z.object({
  jobId: stored.id.nullable(),
  travel: z.boolean().describe('Paid travel between jobs.'),
  clockIn: stored.instant,
  clockOut: stored.instant.nullable(),
  breaks: z.array(breakSchema),
});
/** What someone did, and when. Entries and claims both say this. */
export type Worked = z.infer<typeof workedSchema>;

const paidSchema = workedSchema.extend({ wageRateMinor: z.int() });
export type Paid = z.infer<typeof paidSchema>;

export const timeEntrySchema = baseRecord.extend({
  memberId: stored.id,
  ...paidSchema.shape,
  day: stored.day.describe('The day on which it began.'),
  paidBreakMinutes: z.int().describe('A break up to this long is paid.'),
  minutes: z.int().describe('Less unpaid breaks. Zero while it runs.'),
  wageMinor: z.int(),
  adjustedOn: stored.day
    .nullable()
    .describe('If its pay changed while its day was locked, the first day then open.'),
  flags: z.array(timeFlagSchema).describe('Why an admin should look at it.'),
  clearedFlags: z.array(timeFlagSchema).describe('Flags that an admin has looked at and accepted.'),
  editedBy: stored.id.nullable(),
  editReason: z.string().nullable(),
  edits: z.array(
    z.object({
      at: stored.instant,
      by: stored.id,
      reason: z.string(),
      before: paidSchema.nullable().describe('Null where an admin added the entry.'),
    }),
  ),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const timeEntryFilters = z
  .object({ from: field.day, to: field.day, memberId: field.id, jobId: field.id })
  .partial();

const claimStatusSchema = z.enum(['waiting', 'approved', 'declined']);

/**
 * Times that are on record but not paid: proposed by a member, from a clock action that had to be refused, or
 * left by an entry that an admin removed. A refused clock-in and a removed entry keep the entry's id, so that
 * a clock-out which is still on its way finds them.
 */
export const timeClaimSchema = baseRecord.extend({
  memberId: stored.id,
  entryId: stored.id.nullable().describe('The entry that it would change, or that its approval made.'),
  ...workedSchema.shape,
  day: stored.day,
  source: z.enum(['proposed', 'clock', 'removed']),
  reason: z.string(),
  status: claimStatusSchema,
  decidedBy: stored.id.nullable(),
  declineReason: z.string().nullable(),
});
export type TimeClaim = z.infer<typeof timeClaimSchema>;

export const timeClaimFilters = timeEntryFilters.extend({ status: claimStatusSchema.optional() });

const totalsSchema = z.object({ minutes: z.int(), wageMinor: z.int() });
export type TimeTotals = z.infer<typeof totalsSchema>;

const reason = field.notes.min(1, 'Give a reason.');
const optionalJob = field.orBlank(field.idOf('a job')).optional();
const deviceTime = field.instant.optional().describe("The device's time. By default, the server's.");

const MOST_BREAKS = 100;

const workedFields = z.object({
  clockIn: field.instant,
  clockOut: field.instant,
  jobId: optionalJob,
  travel: z.boolean('Say true or false.').optional(),
  breaks: z
    .array(z.object({ start: field.instant, end: field.instant.nullable() }), 'Give a list of breaks.')
    .max(MOST_BREAKS, `An entry has at most ${MOST_BREAKS} breaks.`)
    .optional(),
});

const entryFields = workedFields.extend({
  memberId: field.idOf('a team member'),
  wageRateMinor: field.amount.optional(),
});

const period = z
  .object({ from: field.day, to: field.day, memberId: field.id.optional() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot be before the first.' });

export const timeEndpoints = {
  clockIn: {
    route: 'POST /time-entries/clock-in',
    summary: 'Clock in. A second clock-in is refused, and kept as a claim',
    input: workedFields.pick({ jobId: true, travel: true }).extend({
      id: field.id.optional(),
      at: deviceTime,
      previousId: field.id.optional().describe('An entry to clock out of at the same instant.'),
    }),
    answer: timeEntrySchema,
    status: 201,
  },
  clockOut: {
    route: 'POST /time-entries/:id/clock-out',
    summary: "Clock out of one's own entry",
    input: z.object({ at: deviceTime }),
    answer: timeEntrySchema,
  },
  startBreak: {
    route: 'POST /time-entries/:id/start-break',
    summary: "Start a break in one's own entry",
    input: z.object({ at: deviceTime }),
    answer: timeEntrySchema,
  },
  endBreak: {
    route: 'POST /time-entries/:id/end-break',
    summary: 'End the break',
    input: z.object({ at: deviceTime }),
    answer: timeEntrySchema,
  },
  create: {
    route: 'POST /time-entries',
    summary: 'Add a missing entry',
    input: entryFields.extend({ id: field.id.optional(), editReason: reason }),
    answer: timeEntrySchema,
    status: 201,
  },
  update: {
    route: 'PATCH /time-entries/:id',
    summary: 'Correct or close an entry, keeping its old values',
    input: field.patchOf(entryFields).extend({ editReason: reason }),
    answer: timeEntrySchema,
  },
  remove: {
    route: 'DELETE /time-entries/:id',
    summary: 'Remove an entry. Its times and the reason stay, as a declined claim',
    input: z.object({ editReason: reason }),
    answer: noAnswer,
    status: 204,
  },
  clearFlag: {
    route: 'POST /time-entries/:id/clear-flag',
    summary: 'Accept a flagged entry as it is',
    input: z.object({ flag: timeFlagSchema }),
    answer: timeEntrySchema,
  },
  propose: {
    route: 'POST /time-claims',
    summary: "Propose the right times for one's own entry, or for a missing one",
    input: workedFields
      .partial({ clockOut: true })
      .extend({ id: field.id.optional(), entryId: field.id.optional(), reason }),
    answer: timeClaimSchema,
    status: 201,
  },
  approve: {
    route: 'POST /time-claims/:id/approve',
    summary: 'Pay a claim, as it stands or with other times',
    input: workedFields.partial().extend({ newEntryId: field.id.optional() }),
    answer: timeClaimSchema,
  },
  decline: {
    route: 'POST /time-claims/:id/decline',
    summary: 'Decline a claim',
    input: z.object({ reason: field.orBlank(field.notes).optional() }),
    answer: timeClaimSchema,
  },
  timesheets: {
    route: 'GET /timesheets',
    summary: "Each member's minutes and wages in a period, with the overtime of weeks that end in it",
    input: period,
    answer: z.object({
      members: z.array(
        totalsSchema.extend({
          memberId: stored.id,
          overtimeMinutes: z.int().optional(),
          overtimeMinor: z.int().optional().describe('The premium, which is part of the wage.'),
        }),
      ),
    }),
  },
  csv: {
    route: 'GET /timesheets.csv',
    summary: "A period's entries as a spreadsheet",
    input: period,
    answer: z.string(),
  },
} as const satisfies Endpoints;
