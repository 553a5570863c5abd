import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Section } from '@/components/ui';
import { isOpen } from '@/domain/jobs/status';
import { plural } from '@/domain/text/words';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { JobCard } from '../jobs/JobCard';

const MOST_SHOWN = 4;

/** On a desk: the first of today's jobs that are not done yet. */
export function StillToday({ today, jobs }: { today: Day; jobs: Job[] }): ReactNode {
  const open = jobs.filter(isOpen);
  if (open.length === 0) return null;
  return (
    <Section title="Still to do today" aside={plural(open.length, 'job')}>
      {open.slice(0, MOST_SHOWN).map((job) => (
        <JobCard key={job.id} job={job} under="day" />
      ))}
      {open.length > MOST_SHOWN && (
        <Button kind="plain" label="See them all" onPress={() => router.navigate(`/jobs?day=${today}`)} />
      )}
    </Section>
  );
}
