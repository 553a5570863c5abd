import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { toast } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { parseClockTime } from '@/domain/calendar/typed';
import { proposedSpan } from '@/domain/jobs/times';
import { useEditor } from '@/hooks/useEditor';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import * as field from '@contracts/fields';
import { useCreateJob } from '../../series/jobSaving';
import { repeatValuesOf } from '../../series/repeatValues';
import { JobForm } from './JobForm';
import { FIELD_FOR, valuesOf } from './jobValues';

type Params = Partial<Record<'customerId' | 'day' | 'time' | 'assigneeId' | 'repeats' | 'back', string>>;

export function NewJob(): ReactNode {
  const { customerId = '', assigneeId, day, time = '', repeats, back } = useLocalSearchParams<Params>();
  const createJob = useCreateJob();
  const occasion = useOccasion();
  const { timeZone } = occasion.business;

  const proposed = {
    id: newId(),
    customerId,
    title: '',
    address: useTable('customers').get(customerId)?.address ?? '',
    assigneeIds: field.id.array().safeParse([assigneeId]).data,
    ...proposedSpan({ day: field.day.safeParse(day).data, time: parseClockTime(time) }, occasion),
  };
  const values = valuesOf(proposed, timeZone);
  const form = useEditor({
    initial: repeats ? { ...values, repeat: repeatValuesOf({ every: 1, unit: 'week' }, values.day) } : values,
    fieldFor: FIELD_FOR,
    save: createJob,
    done({ start }) {
      toast.done('Job saved');
      // The board turns to the new job's week and drops its filters, so that the job is there to see.
      if (back === 'board') router.dismissTo(`/jobs?day=${dayOf(start, timeZone)}`);
      else goBack('/jobs');
    },
  });
  return <JobForm form={form} title="New job" back="/jobs" />;
}
