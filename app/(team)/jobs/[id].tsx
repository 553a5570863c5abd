import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobDetail } from '@/components/domain/jobs/detail/JobDetail';
import { WithRecord } from '@/components/domain/WithRecord';

export default function JobDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="jobs" id={id} title="Job" back="/calendar">
      {(job) => <JobDetail job={job} />}
    </WithRecord>
  );
}
