import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Segments } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { repeatOn } from '@/domain/series/rules';
import { useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { JobEditor } from '../jobs/form/jobValues';
import { NO_REPEAT, type RepeatValues, repeatValuesOf } from './repeatValues';

const REACHES = { visit: 'This visit', later: 'This and later' };

/** How the job repeats as it is saved. The address may ask for "This and later". */
export function useSavedRepeat(jobId: string): RepeatValues {
  const { timeZone } = useBusiness();
  const job = useTable('jobs').get(jobId);
  const series = useTable('series').get(job?.seriesId ?? '');
  const reach = useLocalSearchParams().reach === 'later' ? 'later' : 'visit';
  if (!job || !series) return NO_REPEAT;
  const day = dayOf(job.start, timeZone);
  return { ...repeatValuesOf(repeatOn(series, day), day), reach };
}

/** Heads the form of a visit that is in a series. */
export function ReachField({ form: { control, setValue } }: { form: JobEditor }): ReactNode {
  const [id, { reach }] = useWatch({ control, name: ['id', 'repeat'] });
  const saved = useSavedRepeat(id);

  // A form that is opened by its address can be there before the series is.
  useEffect(() => {
    if (reach === 'job' && saved.reach !== 'job') setValue('repeat', saved);
  }, [reach, saved, setValue]);

  if (reach === 'job') return null;
  return <Segments options={REACHES} value={reach} onChange={(chosen) => setValue('repeat.reach', chosen)} />;
}
