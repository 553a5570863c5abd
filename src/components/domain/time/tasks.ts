/** What time is spent on: a job, travel between jobs, or neither. A picker holds it as one value. */
import { useMemo } from 'react';
import type { Option } from '@/components/ui';
import { customerName } from '@/domain/customers/names';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Worked } from '@contracts/time';

export type Task = Pick<Worked, 'jobId' | 'travel'>;

const NO_JOB: Option = { value: '', label: 'No job' };
const TRAVEL: Option = { value: 'travel', label: 'Travel' };

export const taskValue = (task: Task | undefined): string =>
  task?.jobId ?? (task?.travel ? TRAVEL : NO_JOB).value;

export const taskFrom = (value: string): Task =>
  value === TRAVEL.value ? { jobId: null, travel: true } : { jobId: value || null, travel: false };

export function useTaskName(): (task: Task) => string {
  const jobs = useTable('jobs');
  const customers = useTable('customers');
  return ({ jobId, travel }) => {
    if (!jobId) return (travel ? TRAVEL : NO_JOB).label;
    const job = jobs.get(jobId);
    return job ? customerName(customers.get(job.customerId)) : 'Earlier job';
  };
}

/** The jobs in the order given. The one that is linked already stays on offer, whatever has become of it. */
export function useTaskOptions(jobs: Job[], linked: Task | undefined): Option[] {
  const format = useFormat();
  const today = useToday();
  const customers = useTable('customers');
  const nameOf = useTaskName();
  const offered = useMemo(
    () =>
      jobs.map(({ id, customerId, title, start }) => ({
        value: id,
        label: `${customerName(customers.get(customerId))} · ${title}`,
        detail: format.moment(start, today),
      })),
    [jobs, customers, format, today],
  );
  const unlisted =
    linked?.jobId && !jobs.some(({ id }) => id === linked.jobId)
      ? [{ value: linked.jobId, label: nameOf(linked) }]
      : [];
  return [...unlisted, ...offered, TRAVEL, NO_JOB];
}
