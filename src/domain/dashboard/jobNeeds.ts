/** When a job needs an admin. */
import type { Job } from '@contracts/jobs';
import type { Member } from '@contracts/members';
import type { Instant } from '@contracts/stored';
import { addMs, MINUTE_MS } from '../calendar/days';
import { isOpen } from '../jobs/status';

const GRACE_MS = 15 * MINUTE_MS;

export function notStarted(jobs: Job[], now: Instant): Job[] {
  const due = addMs(now, -GRACE_MS);
  return jobs.filter(({ status, start }) => status === 'scheduled' && start <= due);
}

/** A job whose whole crew has left the team has nobody either. */
export const withoutCleaner = (jobs: Job[], members: ReadonlyMap<string, Member>, now: Instant): Job[] =>
  jobs.filter(
    (job) => isOpen(job) && job.end > now && !job.assigneeIds.some((id) => members.get(id)?.active),
  );
