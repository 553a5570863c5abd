import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditJob } from '@/components/domain/jobs/form/EditJob';
import { WithRecord } from '@/components/domain/WithRecord';

export default function EditJobRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="jobs" id={id} title="Edit job" back="/jobs">
      {(job) => <EditJob job={job} />}
    </WithRecord>
  );
}
