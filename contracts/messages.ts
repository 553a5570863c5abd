import * as z from 'zod';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

/** What an owner turns on, and what a customer's `mutedMessages` names. */
const topicSchema = z.enum([
  'requestReceived',
  'requestDeclined',
  'visitConfirmed',
  'visitMoved',
  'visitCancelled',
  'visitReminder',
  'paymentReceived',
  'overdueReminder',
  'scheduleChange',
]);
export type Topic = z.infer<typeof topicSchema>;

const stateSchema = z.enum(['queued', 'sending', 'sent', 'failed', 'dismissed']);

export const messageSchema = baseRecord.extend({
  kind: z.enum([
    'newRequest',
    'requestReceived',
    'requestDeclined',
    'visitChange',
    'visitReminder',
    'paymentReceived',
    'overdueReminder',
    'invoice',
    'statement',
    'scheduleChange',
    'cover',
  ]),
  recipientId: stored.id.describe('A booking request, a customer or a member, as the kind implies.'),
  key: z.string().nullable().describe('A recipient gets one mail of a kind for each key.'),
  about: z
    .record(stored.id, z.string().nullable())
    .describe('The records that it tells of, each with what the recipient last knew of it.'),
  state: stateSchema,
  sendAt: stored.instant.describe('When it is next tried, or was last.'),
  attempts: z.int(),
  mail: z
    .object({ name: z.string(), to: z.string(), subject: z.string(), text: z.string() })
    .nullable()
    .describe('As it was last tried. It is written only then, from the records as they stand.'),
  problem: z
    .enum(['refused', 'deferred', 'unreachable'])
    .nullable()
    .describe('The mail server said never, said not now, or did not answer.'),
});
export type Message = z.infer<typeof messageSchema>;
export type MessageKind = Message['kind'];

export const messageFilters = z.object({ recipientId: field.id, state: stateSchema }).partial();

const DAYS_LATE = 'Give days from 1 to 365.';

export const messageSettingsSchema = z
  .object({
    on: z.partialRecord(topicSchema, z.boolean('Give true or false.'), 'Name a kind of mail.'),
    reminderDays: z
      .array(z.int(DAYS_LATE).min(1, DAYS_LATE).max(365, DAYS_LATE), DAYS_LATE)
      .min(1, 'Keep at least one reminder, or turn reminders off.')
      .max(6, 'Choose up to 6 reminders.')
      .describe('How many days after its due date an unpaid invoice is chased.'),
  })
  .partial();

export const messageEndpoints = {
  settings: {
    route: 'PATCH /business/messaging',
    summary: 'Turn kinds of mail on or off. Those that are not named stay as they are',
    input: messageSettingsSchema,
    answer: messageSettingsSchema,
  },
  retry: {
    route: 'POST /messages/:id/retry',
    summary: 'Try an undelivered mail again, at the address that its recipient has now',
    input: noInput,
    answer: messageSchema,
  },
  dismiss: {
    route: 'POST /messages/:id/dismiss',
    summary: 'Give up on an undelivered mail',
    input: noInput,
    answer: messageSchema,
  },
  statement: {
    route: 'POST /customers/:id/statement/email',
    summary: 'Mail a customer the statement of their unpaid invoices, with the PDF',
    input: noInput,
    answer: messageSchema,
  },
} as const satisfies Endpoints;
