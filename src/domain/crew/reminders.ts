/** What a cleaner's phone reminds them of. A locked screen shows these, so they hold a name and times only. */
import type { Absence } from '@contracts/crew';
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import { addMs, MINUTE_MS } from '../calendar/days';
import { customerName } from '../customers/names';
import type { Tables } from '../records/memory';
import type { Occasion } from '../records/operation';
import { formatFor } from '../text/format';
import { expectedEnd } from '../time/overrun';
import { awayDuring } from './absences';

export const LEAD_MINUTES = [15, 30, 60];
export const USUAL_LEAD_MINUTES = 30;

/** With the nudges, under the 64 that iOS keeps. */
const MOST_VISITS = 60;
const NUDGES_AFTER_MINUTES = [30, 120, 360];

export interface Reminder {
  at: Instant;
  title: string;
  body: string;
  /** The screen that it opens. */
  href: string;
}

/** All of one member. */
interface Work {
  /** In the order of their starts. */
  jobs: Job[];
  absences: Absence[];
  customers: Tables['customers'];
  running?: TimeEntry;
}

function clockOutNudges(running: TimeEntry, jobs: Job[], { business }: Occasion): Reminder[] {
  const end = expectedEnd(running, jobs, business.timeZone);
  return NUDGES_AFTER_MINUTES.map((minutes) => ({
    at: addMs(end, minutes * MINUTE_MS),
    title: 'Still working?',
    body: `You have been clocked in since ${formatFor(business).time(running.clockIn)}. Clock out if you have finished.`,
    href: '/clock',
  }));
}

export function remindersFor(
  { jobs, absences, customers, running }: Work,
  leadMinutes: number,
  occasion: Occasion,
): Reminder[] {
  const { business, now } = occasion;
  const format = formatFor(business);
  const leadMs = leadMinutes * MINUTE_MS;
  const earliest = addMs(now, leadMs);
  const visits = jobs
    .filter(({ id, status, start }) => status === 'scheduled' && start >= earliest && id !== running?.jobId)
    .filter((job) => awayDuring(job, absences, business.timeZone).length === 0)
    .slice(0, MOST_VISITS)
    .map(({ id, customerId, start, end }) => ({
      at: addMs(start, -leadMs),
      title: `Next visit at ${format.time(start)}`,
      body: `${customerName(customers.get(customerId))} · ${format.timeRange(start, end)}`,
      href: `/jobs/${id}`,
    }));
  const nudges = running ? clockOutNudges(running, jobs, occasion) : [];
  return [...nudges.filter(({ at }) => at >= now), ...visits];
}
