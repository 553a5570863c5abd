import { useWorkspace } from '@/hooks/useSession';
import type { Job, JobStatus } from '@contracts/jobs';

/** Sets a job's status, and touches nobody's clock. */
export function useJobStatus({ id, status: seen }: Job): (status: JobStatus) => Promise<Job> {
  const { change } = useWorkspace();
  return (status) => change('updateJob', { id, status, was: { status: seen } });
}
