import * as z from 'zod';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { jobFields, jobSchema } from './jobs';
import { LIMITS } from './limits';
import { baseRecord, stored } from './stored';

/** As `nth`: the last such weekday of the month. */
export const LAST = -1;

const MOST_APART = { week: 52, month: 12 };
const MOST_COUNTED = 500;
const MOST_PRICES = 5_000;

function whole(least: number, most: number): z.ZodNumber {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.number(message).int(message).min(least, message).max(most, message);
}

const SOME_WEEKDAY = 'Choose at least one weekday.';

export const repeatSchema = z
  .object(
    {
      every: whole(1, MOST_APART.week),
      unit: z.enum(['week', 'month'], 'Choose week or month.'),
      weekdays: z
        .array(whole(0, 6), SOME_WEEKDAY)
        .min(1, SOME_WEEKDAY)
        .max(7, 'A week has 7 days.')
        .optional()
        .describe("0 is Sunday. By default the first date's."),
      dayOfMonth: whole(1, 31).optional().describe('A shorter month takes its last day.'),
      nth: z
        .literal([1, 2, 3, 4, LAST], 'Choose 1 to 4, or -1 for the last.')
        .optional()
        .describe('Monthly on the nth weekday. -1 is the last.'),
      until: field.day.optional().describe('The last day that can have a visit.'),
      count: whole(1, MOST_COUNTED).optional().describe('Visits in all, skipped and paused ones included.'),
    },
    'Say how often it repeats.',
  )
  .refine(({ every, unit }) => every <= MOST_APART[unit], {
    path: ['every'],
    error: 'Visits are at most a year apart.',
  });
export type Repeat = z.infer<typeof repeatSchema>;

/** What a series hands on to each visit as it is. */
export const handedOn = jobSchema
  .pick({
    title: true,
    serviceType: true,
    serviceId: true,
    address: true,
    placeId: true,
    assigneeIds: true,
    priceMinor: true,
    hourly: true,
    notes: true,
    checklist: true,
  })
  .required();

export const termsSchema = handedOn.extend({ startTime: z.string(), durationMinutes: z.int() });
/** What each visit is like. */
export type Terms = z.infer<typeof termsSchema>;

const ruleSchema = z.object({
  firstDate: stored.day,
  repeat: repeatSchema,
  numbering: z
    .object({ shift: z.int(), positions: z.array(z.int()) })
    .describe('Lets visits keep their slots when the rule changes.'),
});
/** On which days there are visits. */
export type Rule = z.infer<typeof ruleSchema>;

/** Its own fields are the latest terms and rule. What held until a change is kept beside them, oldest first. */
export const seriesSchema = baseRecord.extend({
  customerId: stored.id,
  ...termsSchema.shape,
  ...ruleSchema.shape,
  earlierTerms: z.array(termsSchema.partial().extend({ before: stored.day })),
  earlierRules: z.array(ruleSchema.extend({ before: stored.day })),
  pauses: z.array(z.object({ from: stored.day, to: stored.day })),
  lastDate: stored.day.nullable().describe('No visit lies after it. Null: it never ends.'),
  deletedSlots: z.array(z.string()),
  unplannedFrom: stored.day.nullable().describe('The day of the first visit that is not a job yet.'),
  weekStartsOn: z.int().describe("The business's when the series began."),
  timeZone: z.string().describe('The zone in which its coming visits were timed.'),
});
export type Series = z.infer<typeof seriesSchema>;

export const seriesFilters = z.object({ customerId: field.id }).partial();

const effectSchema = z.enum(['added', 'moved', 'changed', 'cancelled', 'restored', 'removed', 'kept']);
export type Effect = z.infer<typeof effectSchema>;

const bookingSchema = jobSchema.pick({ start: true, end: true, priceMinor: true, assigneeIds: true });

const visitChangeSchema = bookingSchema.extend({
  customerId: stored.id,
  effect: effectSchema,
  was: bookingSchema,
  changed: z.array(z.string()),
  kept: z.array(z.string()).describe('Fields that stay because they were set by hand.'),
  overlaps: z.boolean().describe('One of its crew has another job then.'),
  away: z.boolean().describe('One of its crew has time off then.'),
});
export type VisitChange = z.infer<typeof visitChangeSchema>;

const previewSchema = z.object({
  counts: z.partialRecord(effectSchema, z.int()),
  overlaps: z.int(),
  away: z.int(),
  visits: z.array(visitChangeSchema).describe('The earliest, if there are many.'),
  fingerprint: z.string(),
});
export type Preview = z.infer<typeof previewSchema>;

const previewed = z.object({
  preview: z.boolean('Choose true or false.').optional().describe('Only say what would change.'),
  seen: field.shortText
    .optional()
    .describe("A preview's fingerprint. If anything else would change now, the answer is 409 `conflict`."),
});
const fromDay = previewed.extend({ from: field.day });

const CLOCK_TIME = 'Enter a time on the 24-hour clock, like 09:00.';
const LENGTH = `A visit lasts from 1 minute to ${LIMITS.jobDays} days.`;

const seriesFields = jobFields.omit({ start: true, end: true }).extend({
  firstDate: field.day,
  startTime: z.string(CLOCK_TIME).regex(/^([01]\d|2[0-3]):[0-5]\d$/, CLOCK_TIME),
  durationMinutes: z
    .number(LENGTH)
    .int(LENGTH)
    .min(1, LENGTH)
    .max(LIMITS.jobDays * 24 * 60, LENGTH),
  repeat: repeatSchema,
});

export const seriesEndpoints = {
  create: {
    route: 'POST /series',
    summary: 'Schedule work that repeats. Its visits are jobs, and the first gets the attachments',
    input: seriesFields.extend({ id: field.id.optional() }),
    answer: seriesSchema,
    status: 201,
  },
  repeatJob: {
    route: 'POST /jobs/:id/repeat',
    summary: 'Make a job the first visit of a series',
    input: z.object({ repeat: repeatSchema }),
    answer: seriesSchema,
    status: 201,
  },
  edit: {
    route: 'POST /series/:id/edit',
    summary: 'Change the visits from a day on, apart from what was set by hand on them',
    input: fromDay.extend({
      ...seriesFields.omit({ customerId: true, attachmentKeys: true }).partial().shape,
      visitId: field.id.optional().describe('The visit that was edited. It takes every change.'),
    }),
    answer: previewSchema,
  },
  pause: {
    route: 'POST /series/:id/pause',
    summary: 'Cancel the unstarted visits of a range of days',
    input: fromDay.extend({ to: field.day }),
    answer: previewSchema,
  },
  resume: {
    route: 'POST /series/:id/resume',
    summary: 'Lift the rest of the pause that holds this day. Skipped visits stay skipped',
    input: fromDay,
    answer: previewSchema,
  },
  end: {
    route: 'POST /series/:id/end',
    summary: 'Cancel the unstarted visits from a day on',
    input: fromDay,
    answer: previewSchema,
  },
  handOver: {
    route: 'POST /series/hand-over',
    summary: "Give all of a member's series to another, from a day on",
    input: fromDay.extend({ memberId: field.idOf('a cleaner'), toMemberId: field.idOf('who takes over') }),
    answer: previewSchema,
  },
  setPrices: {
    route: 'POST /series/prices',
    summary: 'Give several series new prices from a day on',
    input: fromDay.extend({
      prices: z
        .array(z.object({ seriesId: field.id, priceMinor: field.amount }), 'Give a list of prices.')
        .min(1, 'Choose at least one series.')
        .max(MOST_PRICES, `Change at most ${MOST_PRICES} prices at a time.`),
    }),
    answer: previewSchema,
  },
  wholeDay: {
    route: 'POST /jobs/whole-day',
    summary: "Move or skip a day's unstarted jobs, repeating or not",
    input: previewed.extend({
      day: field.day,
      moveTo: field.day.nullable().describe('Null cancels them.'),
      assigneeId: field.id.optional().describe("Only this member's."),
    }),
    answer: previewSchema,
  },
} as const satisfies Endpoints;

/** A change that can be previewed, and then confirmed as it was seen. */
export type PlannedEndpoint = (typeof seriesEndpoints)[Exclude<
  keyof typeof seriesEndpoints,
  'create' | 'repeatJob'
>];
