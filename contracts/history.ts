import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { paging } from './lists';
import { stored } from './stored';

const historyItemSchema = z.object({
  at: stored.instant.describe('When the change reached the server.'),
  memberId: stored.id.nullable(),
  by: z.string().describe("The member's name. Without a member: the customer, Stripe or Crewlark."),
  how: z.string().nullable().describe('The batch, import or other change that brought it about.'),
  changes: z.array(z.string()).describe('Sentences, fit to show as they are.'),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;

const page = {
  input: paging.pick({ limit: true, after: true }),
  answer: z.object({ items: z.array(historyItemSchema), next: z.string().nullable() }),
};

/** By the kind of record. Newest first, and also for a record that has been deleted. */
export const historyEndpoints = {
  jobs: { route: 'GET /jobs/:id/history', summary: 'Who changed what on a job', ...page },
  invoices: {
    route: 'GET /invoices/:id/history',
    summary: 'Who changed what on an invoice and its payments',
    ...page,
  },
  timeEntries: {
    route: 'GET /time-entries/:id/history',
    summary: 'Who changed what on an entry, from the times first clocked',
    ...page,
  },
} as const satisfies Endpoints;

export type HistoryKind = keyof typeof historyEndpoints;
