/** How each job form is saved. A single job is queued as ever; whatever concerns a series asks the server. */
import equal from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { dayOf } from '@/domain/calendar/days';
import type { OperationArgs } from '@/domain/operations';
import { timesOfSpan } from '@/domain/series/create';
import { useBusiness, useOnline, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { fieldRefusal } from '@contracts/refusal';
import { requestEndpoints } from '@contracts/requests';
import { seriesEndpoints } from '@contracts/series';
import { fieldsOf, type JobEditor, type JobValues } from '../jobs/form/jobValues';
import { repeatOf, type RepeatValues } from './repeatValues';
import { NEEDS_CONNECTION } from './usePlan';
import { useReview } from './useReview';
import { useSavedRepeat } from './useSavedRepeat';

export function useSaveButton({ control }: JobEditor): { label: string; whyNot: string | false } {
  const { reach, often } = useWatch({ control, name: 'repeat' });
  const offline = !useOnline();
  if (reach === 'later') return { label: 'Review changes', whyNot: offline && NEEDS_CONNECTION };
  const startsSeries = reach === 'job' && often !== 'never';
  return { label: 'Save job', whyNot: offline && startsSeries && 'A job that repeats needs a connection.' };
}

export function useCreateJob(): (values: JobValues) => Promise<Pick<Job, 'start'>> {
  const { ask, change } = useWorkspace();
  const { timeZone } = useBusiness();
  return async (values) => {
    const { start, end, ...fields } = fieldsOf(values, timeZone);
    const repeat = repeatOf(values.repeat);
    if (!repeat) return change('createJob', { ...fields, start, end });
    const times = timesOfSpan({ start, end }, timeZone);
    await ask(seriesEndpoints.create, { ...fields, ...times, firstDate: values.day, repeat });
    return { start };
  };
}

export function useAcceptRequest(): (
  values: RepeatValues,
  args: OperationArgs<'acceptRequest'>,
) => Promise<unknown> {
  const { ask, change } = useWorkspace();
  return (values, args) => {
    const repeat = repeatOf(values);
    return repeat ? ask(requestEndpoints.accept, { ...args, repeat }) : change('acceptRequest', args);
  };
}

type Patch = Partial<ReturnType<typeof fieldsOf>> & { was: Record<string, unknown> };

interface JobEdit {
  /** What the form opens with. */
  repeat: RepeatValues;
  save(patch: Patch, values: JobValues, initial: JobValues): Promise<void>;
  /** The preview of "This and later", while it waits for an answer. */
  sheet: ReactNode;
}

export function useEditJob({ id, seriesId, start }: Job): JobEdit {
  const { ask, change } = useWorkspace();
  const { timeZone } = useBusiness();
  const saved = useSavedRepeat(id);
  const { review, sheet } = useReview(seriesEndpoints.edit, 'This and later visits', 'Save changes');
  const day = dayOf(start, timeZone);

  function saveLater(
    { was: _was, start, end, ...fields }: Patch,
    values: JobValues,
    initial: JobValues,
  ): Promise<void> {
    if (fields.customerId) {
      throw fieldRefusal('customerId', 'A series stays with its customer. End it, and start another.');
    }
    const repeat = repeatOf(values.repeat);
    const opened = initial.repeat.reach === 'job' ? saved : initial.repeat;
    const redated = values.day !== initial.day || values.repeat.unit !== opened.unit;
    return review({
      ...fields,
      ...(start && end && timesOfSpan({ start, end }, timeZone)),
      ...(redated && { firstDate: values.day }),
      ...((redated || !equal(repeat, repeatOf(opened))) && { repeat }),
      id: seriesId!,
      visitId: id,
      from: day,
    });
  }

  return {
    repeat: saved,
    async save(patch, values, initial) {
      if (values.repeat.reach === 'later') return saveLater(patch, values, initial);
      if (Object.keys(patch.was).length > 0) await change('updateJob', { ...patch, id });
      const repeat = values.repeat.reach === 'job' && repeatOf(values.repeat);
      if (repeat) await ask(seriesEndpoints.repeatJob, { id, repeat });
    },
    sheet,
  };
}
