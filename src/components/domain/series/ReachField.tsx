import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Segments } from '@/components/ui';
import type { JobEditor } from '../jobs/form/jobValues';
import { useSavedRepeat } from './useSavedRepeat';

const REACHES = { visit: 'This visit', later: 'This and later' };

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
