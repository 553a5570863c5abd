import { useRecords } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import type { TimeEntry } from '@contracts/time';

/** The entry on which this member's clock is running. */
export function useOpenEntry(): TimeEntry | undefined {
  return useRecords('timeEntries', { memberId: useWorkspace().memberId, clockOut: null })[0];
}
