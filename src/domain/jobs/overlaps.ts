/** Overlapping assignments are allowed. These find them, so that a screen can warn. */
import type { Job } from '@contracts/jobs';
import { MINUTE_MS } from '../calendar/days';

/** A job as it is, or as it would be once saved or moved. */
type Booking = Pick<Job, 'start' | 'end' | 'assigneeIds'> & { id?: string };

export interface Overlap {
  memberId: string;
  /** The member's other job. */
  job: Job;
  minutes: number;
}

/** Each other job that one of the booking's crew has at the same time. Back-to-back and cancelled jobs are none. */
export function overlapsOf({ id, start, end, assigneeIds }: Booking, jobs: Iterable<Job>): Overlap[] {
  return [...jobs]
    .filter((job) => job.id !== id && job.status !== 'cancelled' && job.start < end && start < job.end)
    .flatMap((job) => {
      const from = Math.max(Date.parse(start), Date.parse(job.start));
      const until = Math.min(Date.parse(end), Date.parse(job.end));
      return assigneeIds
        .filter((memberId) => job.assigneeIds.includes(memberId))
        .map((memberId) => ({ memberId, job, minutes: Math.ceil((until - from) / MINUTE_MS) }));
    });
}
