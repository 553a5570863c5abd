import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Segments } from '@/components/ui';
import type { JobEditor } from '../jobs/form/jobValues';

const REACHES = { visit: 'This visit', later: 'This and later' };

/** Heads the form of a visit that is in a series. */
export function ReachField({ form: { control, setValue } }: { form: JobEditor }): ReactNode {
  const { reach } = useWatch({ control, name: 'repeat' });
  if (reach === 'job') return null;
  return <Segments options={REACHES} value={reach} onChange={(chosen) => setValue('repeat.reach', chosen)} />;
}
