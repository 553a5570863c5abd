/** Tasks are ticked one by one, never as a whole list, so that two cleaners' ticks merge. */
import type { Job } from '@contracts/jobs';

type Tick = Job['ticks'][number];

export const tickOf = ({ ticks }: Job, task: string): Tick | undefined =>
  ticks.find((tick) => tick.task === task);

export const tasksLeft = (job: Job): string[] => job.checklist.filter((task) => !tickOf(job, task));

/** The first to tick a task keeps the credit. A tick for a task that the office has since removed does nothing. */
export function ticksAfter(job: Job, task: string, done: boolean, by: string): Tick[] {
  if (!done) return job.ticks.filter((tick) => tick.task !== task);
  return job.checklist.includes(task) && !tickOf(job, task) ? [...job.ticks, { task, by }] : job.ticks;
}
