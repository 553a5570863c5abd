import { useMemo } from 'react';
import { needsReview } from '@/domain/time/flags';
import { useRecords } from '@/hooks/useRecords';
import type { TimeClaim, TimeEntry } from '@contracts/time';

/** All that waits for an admin, of any date, oldest first. A device always holds these. */
export function useToReview(): { flagged: TimeEntry[]; claims: TimeClaim[] } {
  const entries = useRecords('timeEntries');
  return {
    flagged: useMemo(
      () => entries.filter(needsReview).sort((a, b) => a.clockIn.localeCompare(b.clockIn)),
      [entries],
    ),
    claims: useRecords('timeClaims', { status: 'waiting' }, { by: 'clockIn' }),
  };
}
