/** The order in which lists show jobs, and which of them is to be done next. */
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { dayOf } from '../calendar/days';
import { matcher } from '../records/query';
import { jobsDuring } from './kind';

export interface JobDay {
  day: Day;
  jobs: Job[];
}

/**
 * Groups jobs, which are in the order of their starts, by the day on which they begin. The days run on from
 * `first`, and those before it come last, the latest first.
 */
export function jobsByDay(jobs: Job[], timeZone: string, first: Day = ''): JobDay[] {
  const days: JobDay[] = [];
  for (const job of jobs) {
    const day = dayOf(job.start, timeZone);
    if (days.at(-1)?.day !== day) days.push({ day, jobs: [] });
    days.at(-1)!.jobs.push(job);
  }
  return [...days.filter(({ day }) => day >= first), ...days.filter(({ day }) => day < first).reverse()];
}

/** The first job that waits to be started today. One that began last night counts while it lasts into today. */
export const nextToStart = (jobs: Job[], today: Day, timeZone: string): Job | undefined =>
  jobs.find(matcher<'jobs'>({ ...jobsDuring({ from: today, to: today }, timeZone), status: 'scheduled' }));
