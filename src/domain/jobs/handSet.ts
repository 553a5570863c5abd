import equal from 'fast-deep-equal';
import type { Job } from '@contracts/jobs';
import { given } from '../records/steps';

/**
 * The fields of a series' visit that have been set by hand, once this edit is made. Start and end count as one,
 * and the status counts only when the visit is cancelled or brought back.
 */
export function handSetAfter(job: Job, { status = job.status, ...fields }: Partial<Job>): string[] {
  if (!job.seriesId) return [];
  const changed = Object.entries(given(fields))
    .filter(([name, value]) => !equal(job[name as keyof Job], value))
    .flatMap(([name]) => (name === 'start' || name === 'end' ? ['start', 'end'] : name));
  if ((status === 'cancelled') !== (job.status === 'cancelled')) changed.push('status');
  return [...new Set([...(job.handSet ?? []), ...changed])];
}
