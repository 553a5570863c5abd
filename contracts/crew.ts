import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

/** The most visits or notices that one request takes. */
export const MOST_AT_ONCE = 200;

export const absenceSchema = baseRecord.extend({
  memberId: stored.id,
  from: stored.day,
  to: stored.day.describe('The last day away.'),
  note: z.string(),
});
export type Absence = z.infer<typeof absenceSchema>;

const daysOfMember = z.object({ memberId: field.idOf('a team member'), from: field.day, to: field.day });

export const absenceFilters = daysOfMember.partial();

const bookingSchema = z.object({
  start: stored.instant,
  end: stored.instant,
  site: z.string().describe('Differs when the address does, without giving it.'),
});
/** When and where a job has one member working. Null: it is not theirs, or is cancelled. */
export type Booking = z.infer<typeof bookingSchema> | null;

/** One for each member and job that changed. A change that is taken back leaves nothing to open. */
export const scheduleNoticeSchema = baseRecord.extend({
  memberId: stored.id,
  jobId: stored.id,
  latest: bookingSchema.nullable(),
  seen: bookingSchema.nullable().describe('As it was when the member last looked.'),
  opened: z.boolean().describe('The member has seen the latest.'),
});
export type ScheduleNotice = z.infer<typeof scheduleNoticeSchema>;

export const scheduleNoticeFilters = z.object({ memberId: field.id }).partial();

const pastVisitsSchema = z.object({ customerId: stored.id, memberId: stored.id, count: z.int() });
/** How many of a customer's visits a member has completed. */
export type PastVisits = z.infer<typeof pastVisitsSchema>;

const absenceFields = z.object({ from: field.day, to: field.day, note: field.shortText.optional() });

const some = <S extends z.ZodType>(item: S, what: string): z.ZodArray<S> =>
  z
    .array(item, `Give a list of ${what}.`)
    .min(1, `Give a list of ${what}.`)
    .max(MOST_AT_ONCE, `Give at most ${MOST_AT_ONCE} ${what} at a time.`);

export const crewEndpoints = {
  markAway: {
    route: 'POST /absences',
    summary: 'Mark a member away for a day or a range',
    input: daysOfMember.extend({ id: field.id.optional(), ...absenceFields.shape }),
    answer: absenceSchema,
    status: 201,
  },
  updateAbsence: {
    route: 'PATCH /absences/:id',
    summary: 'Change the days or the note of time off',
    input: field.patchOf(absenceFields),
    answer: absenceSchema,
  },
  removeAbsence: {
    route: 'DELETE /absences/:id',
    summary: 'Take time off back. Visits that were covered stay with their stand-ins',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
  cover: {
    route: 'POST /absences/:id/cover',
    summary: 'Give visits to stand-ins and mail the people concerned. One that no longer needs cover stays',
    input: z.object({
      visits: some(
        z.object({
          jobId: field.id,
          standInId: field.id.nullable().describe('Null takes the member off, with nobody in their place.'),
        }),
        'visits',
      ),
    }),
    answer: z.object({ jobIds: z.array(stored.id).describe('The visits that were reassigned.') }),
  },
  pastVisits: {
    route: 'GET /cover/past-visits',
    summary: 'Who has worked for the customers that a member is to visit on these days',
    input: daysOfMember,
    answer: z.object({ items: z.array(pastVisitsSchema) }),
  },
  see: {
    route: 'POST /schedule-notices/seen',
    summary: 'Say how your own changed jobs stood when you looked at them',
    input: z.object({
      notices: some(
        z.object({
          id: field.id,
          seen: z.object({ start: field.instant, end: field.instant, site: field.shortText }).nullable(),
        }),
        'notices',
      ),
    }),
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
