/** The order in which lists show jobs, and which of them is to be done next. */
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { dayOf, startOfDay } from '../calendar/days';
import { matcher } from '../records/query';
import { jobsDuring } from './kind';

export interface JobDay {
  day: Day;
  jobs: Job[];
}

/**
 * Groups jobs, which are in the order of their starts, by the day on which they begin. The days run on from
 * `first`, which also takes the jobs that last into it. Earlier days come last, the latest first.
 */
export function jobsByDay(jobs: Job[], timeZone: string, first: Day = ''): JobDay[] {
  const opening = first && startOfDay(first, timeZone);
  const groups = new Map<Day, JobDay>();
  for (const job of jobs) {
    const day = job.start < opening && opening < job.end ? first : dayOf(job.start, timeZone);
    if (!groups.has(day)) groups.set(day, { day, jobs: [] });
    groups.get(day)!.jobs.push(job);
  }
  const days = [...groups.values()].sort((a, b) => (a.day < b.day ? -1 : 1));
  return [...days.filter(({ day }) => day >= first), ...days.filter(({ day }) => day < first).reverse()];
}

/** The first job that waits to be started today. One that began last night counts while it lasts into today. */
export const nextToStart = (jobs: Job[], today: Day, timeZone: string): Job | undefined =>
  jobs.find(matcher<'jobs'>({ ...jobsDuring({ from: today, to: today }, timeZone), status: 'scheduled' }));
