import { useLocalSearchParams } from 'expo-router';
import { dayOf } from '@/domain/calendar/days';
import { repeatOn } from '@/domain/series/rules';
import { useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import { NO_REPEAT, type RepeatValues, repeatValuesOf } from './repeatValues';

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
