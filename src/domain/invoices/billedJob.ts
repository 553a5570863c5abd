/** A job is billed by one invoice at a time, which its `invoiceId` names. */
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import { fieldRefusal } from '@contracts/refusal';
import { dayOf } from '../calendar/days';
import { find, notFound, type Steps, updateMany } from '../records/steps';

export const visitOf = ({ title, start }: Job, { timeZone }: Business): Invoice['visit'] => ({
  title,
  day: dayOf(start, timeZone),
});

/** The invoice's linked job, and those that its lines name. */
export const billedJobIds = ({ jobId, lines }: Pick<Invoice, 'jobId' | 'lines'>): string[] => [
  ...new Set([jobId, ...lines.map((line) => line.jobId)].filter((id) => id != null)),
];

/** These jobs, if all are free for an invoice to this customer. */
export function* jobsToBill(ids: string[], customerId: string): Steps<Job[]> {
  if (ids.length === 0) return [];
  const jobs = yield* find('jobs', { id: { in: ids } });
  if (jobs.length < ids.length) throw notFound('jobs', 'jobId');
  if (jobs.some((job) => job.customerId !== customerId)) {
    throw fieldRefusal('jobId', 'That job is for another customer.');
  }
  if (jobs.some((job) => job.invoiceId)) {
    throw fieldRefusal('jobId', 'That job is on another invoice. Void that one first.', 'already_invoiced');
  }
  return jobs;
}

export const linkJobs = (jobs: Job[], invoiceId: string | null): Steps<unknown> =>
  updateMany(
    'jobs',
    jobs.map((job) => [job, { invoiceId }]),
  );

export function* releaseJobs(ids: string[]): Steps<void> {
  if (ids.length > 0) yield* linkJobs(yield* find('jobs', { id: { in: ids } }), null);
}
