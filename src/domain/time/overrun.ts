/** When a running clock should have stopped. */
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import { addMs, dayOf, HOUR_MS } from '../calendar/days';
import { isOpen } from '../jobs/status';

const USUAL_SHIFT_MS = 8 * HOUR_MS;
const LONGEST_SHIFT_MS = 12 * HOUR_MS;
/** Short enough to be noticed the next morning, when the entry is often still under the 16 hours that flag it. */
const FORGOTTEN_AFTER_MS = 4 * HOUR_MS;

/** The end of the job that the clock is on; without one, of the day's last visit; without those, of a usual shift. */
function plannedEnd({ jobId, clockIn, day }: TimeEntry, jobs: Job[], timeZone: string): Instant {
  const job = jobs.find(({ id }) => id === jobId);
  if (job) {
    // One that is begun late still takes its whole length.
    const planned =
      clockIn > job.start ? addMs(clockIn, Date.parse(job.end) - Date.parse(job.start)) : job.end;
    const closedEarly = !isOpen(job) && clockIn < job.updatedAt && job.updatedAt < planned;
    return closedEarly ? job.updatedAt : planned;
  }
  const ends = jobs
    .filter(
      ({ status, start, end }) => status !== 'cancelled' && end > clockIn && dayOf(start, timeZone) <= day,
    )
    .map(({ end }) => end);
  return ends.sort().at(-1) ?? addMs(clockIn, USUAL_SHIFT_MS);
}

/** A job of several days is not worked in one go, so this is never past the longest shift. */
export const expectedEnd = (running: TimeEntry, jobs: Job[], timeZone: string): Instant =>
  [plannedEnd(running, jobs, timeZone), addMs(running.clockIn, LONGEST_SHIFT_MS)].sort()[0];

export const seemsForgotten = (running: TimeEntry, jobs: Job[], timeZone: string, now: Instant): boolean =>
  now >= addMs(expectedEnd(running, jobs, timeZone), FORGOTTEN_AFTER_MS);
