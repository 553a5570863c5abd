/** A job is billed by one invoice at a time, which its `invoiceId` names. */
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import { fieldRefusal } from '@contracts/refusal';
import { dayOf } from '../calendar/days';
import { get, need, type Steps, update } from '../records/steps';

export const visitOf = ({ title, start }: Job, { timeZone }: Business): Invoice['visit'] => ({
  title,
  day: dayOf(start, timeZone),
});

/** The job that an invoice names, if it is free for that invoice to bill. */
export function* jobToBill({
  id,
  jobId,
  customerId,
}: Pick<Invoice, 'id' | 'jobId' | 'customerId'>): Steps<Job | null> {
  if (!jobId) return null;
  const job = yield* need('jobs', jobId, 'jobId');
  if (job.customerId !== customerId) throw fieldRefusal('jobId', 'That job is for another customer.');
  if (job.invoiceId && job.invoiceId !== id) {
    throw fieldRefusal('jobId', 'That job is on another invoice. Void that one first.', 'already_invoiced');
  }
  return job;
}

export function* releaseJob({ jobId }: Invoice): Steps<void> {
  const job = jobId && (yield* get('jobs', jobId));
  if (job) yield* update('jobs', job, { invoiceId: null });
}
