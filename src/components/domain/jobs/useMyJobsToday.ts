import { jobsDuring } from '@/domain/jobs/kind';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';

export function useMyJobsToday(): Job[] {
  const today = useToday();
  const during = jobsDuring({ from: today, to: today }, useBusiness().timeZone);
  return useRecords('jobs', { ...during, assigneeIds: { has: useWorkspace().memberId } }, { by: 'start' });
}
