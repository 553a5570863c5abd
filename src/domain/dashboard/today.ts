import type { Customer } from '@contracts/customers';
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import type { ClockTime } from '../calendar/days';
import { customerName } from '../customers/names';
import type { Format } from '../text/format';
import { notStarted } from './jobNeeds';

export const greetingAt = (time: ClockTime): string =>
  time < '12:00' ? 'Good morning' : time < '18:00' ? 'Good afternoon' : 'Good evening';

/** "1 in progress · Next: Walter Kim at 11:00 AM", from today's jobs in order. */
export function dayOutlook(
  jobs: Job[],
  customers: ReadonlyMap<string, Customer>,
  now: Instant,
  format: Format,
): string {
  const running = jobs.filter(({ status }) => status === 'in_progress');
  const late = notStarted(jobs, now);
  const next = jobs.find((job) => job.status === 'scheduled' && !late.includes(job));
  return [
    running.length > 0 && `${running.length} in progress`,
    late.length > 0 && `${late.length} late`,
    next && `Next: ${customerName(customers.get(next.customerId))} at ${format.time(next.start)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
