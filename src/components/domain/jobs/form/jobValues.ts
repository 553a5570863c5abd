/** What the job form holds, and how that becomes a job's fields and back. */
import { type JobTimes, spanOf, timesOf } from '@/domain/jobs/times';
import type { Editor } from '@/hooks/useEditor';
import type { JobFields } from '@contracts/jobs';

export interface JobValues extends JobTimes, Omit<Required<JobFields>, 'start' | 'end' | 'priceMinor'> {
  priceMinor: number | null;
}

export type JobEditor = Editor<JobValues>;

export const FIELD_FOR = { start: 'day', end: 'endTime', keys: 'attachmentKeys' } as const;

export const valuesOf = (job: JobFields, timeZone: string): JobValues => ({
  customerId: job.customerId,
  title: job.title,
  serviceType: job.serviceType ?? '',
  address: job.address ?? '',
  assigneeIds: job.assigneeIds ?? [],
  priceMinor: job.priceMinor || null,
  notes: job.notes ?? '',
  attachmentKeys: job.attachmentKeys ?? [],
  ...timesOf(job, timeZone),
});

export const fieldsOf = (
  { day, startTime, endTime, severalDays, endDay, priceMinor, ...rest }: JobValues,
  timeZone: string,
): Required<JobFields> => ({
  ...rest,
  ...spanOf({ day, startTime, endTime, severalDays, endDay }, timeZone),
  priceMinor: priceMinor ?? 0,
});
