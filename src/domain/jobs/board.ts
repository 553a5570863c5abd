/** What the job board's filters mean. */
import * as z from 'zod';
import type { Customer } from '@contracts/customers';
import * as field from '@contracts/fields';
import type { Job, JobStatus } from '@contracts/jobs';
import { addDays, addMonths, type DayRange, daysBetween, monthOf } from '../calendar/days';
import { customerName } from '../customers/names';
import { fold } from '../text/search';

/** Beside these two, the filter by cleaner takes a member's id. */
export const EVERYONE = '';
export const UNASSIGNED = 'none';

export const isAssignedTo = ({ assigneeIds }: Job, assignee: string): boolean =>
  assignee === EVERYONE ||
  (assignee === UNASSIGNED ? assigneeIds.length === 0 : assigneeIds.includes(assignee));

export const jobSearchText = ({ title, serviceType, address, notes }: Job, customer?: Customer): string =>
  fold([customerName(customer), title, serviceType, address, notes].join(' '));

export function jobsByStatus(jobs: Job[]): Record<JobStatus, Job[]> {
  const groups: Record<JobStatus, Job[]> = { scheduled: [], in_progress: [], completed: [], cancelled: [] };
  for (const job of jobs) groups[job.status].push(job);
  return groups;
}

/** The device fetches and keeps every job of the board's dates. */
const MOST_DAYS = 92;

export const boardDates = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => !(daysBetween(from, to) < 0), {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MOST_DAYS), {
    path: ['to'],
    error: 'Choose at most three months.',
  });

/** The dates before or after these: the next month for a month, otherwise as many days again. */
export function stepDates({ from, to }: DayRange, direction: -1 | 1): DayRange {
  const month = monthOf(from);
  if (from === month.from && to === month.to) return monthOf(addMonths(from, direction));
  const days = direction * (daysBetween(from, to) + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}
