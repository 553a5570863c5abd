/** What the job form holds, and how that becomes a job's fields and back. */
import equal from 'fast-deep-equal';
import { type JobTimes, type Span, spanOf, timesOf } from '@/domain/jobs/times';
import { tasksIn } from '@/domain/services/defaults';
import type { Editor } from '@/hooks/useEditor';
import type { JobFields } from '@contracts/jobs';
import { NO_REPEAT, type RepeatValues } from '../../series/repeatValues';
import { TASK_FIELDS } from '../../services/ChecklistField';

export interface JobValues
  extends JobTimes, Omit<Required<JobFields>, 'start' | 'end' | 'priceMinor' | 'checklist'> {
  id: string;
  priceMinor: number | null;
  /** A task a line. */
  checklist: string;
  repeat: RepeatValues;
  /** The instants that the form opened with. Its fields show neither seconds nor which of a repeated hour is meant. */
  exact: Span;
}

export type JobEditor = Editor<JobValues>;

export const FIELD_FOR = {
  ...TASK_FIELDS,
  start: 'day',
  firstDate: 'day',
  end: 'endTime',
  durationMinutes: 'endTime',
  keys: 'attachmentKeys',
} as const;

export const valuesOf = (job: JobFields & { id: string }, timeZone: string): JobValues => ({
  id: job.id,
  customerId: job.customerId,
  title: job.title,
  serviceType: job.serviceType ?? '',
  address: job.address ?? '',
  assigneeIds: job.assigneeIds ?? [],
  priceMinor: job.priceMinor || null,
  hourly: job.hourly ?? false,
  checklist: job.checklist?.join('\n') ?? '',
  notes: job.notes ?? '',
  attachmentKeys: job.attachmentKeys ?? [],
  ...timesOf(job, timeZone),
  repeat: NO_REPEAT,
  exact: { start: job.start, end: job.end },
});

export function fieldsOf(
  { repeat: _repeat, ...values }: JobValues,
  timeZone: string,
): Required<JobFields> & { id: string } {
  const { day, startTime, endTime, severalDays, endDay, exact, priceMinor, checklist, ...rest } = values;
  const span = spanOf({ day, startTime, endTime, severalDays, endDay }, timeZone);
  const unmoved = equal(span, spanOf(timesOf(exact, timeZone), timeZone));
  return { ...rest, ...(unmoved ? exact : span), priceMinor: priceMinor ?? 0, checklist: tasksIn(checklist) };
}
