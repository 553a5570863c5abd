import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useRecords } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import { crewEndpoints, MOST_AT_ONCE, type ScheduleNotice } from '@contracts/crew';

/** Passing through on the way to another tab is not a look. */
const GLANCE_MS = 1_500;

/** By job id. */
export type News = Record<string, ScheduleNotice>;

const byJob = (notices: ScheduleNotice[]): News =>
  Object.fromEntries(notices.map((notice) => [notice.jobId, notice]));

/**
 * What has changed since this member last looked. The server hears of the look at once, but the news stays until
 * the app is left. A look is not queued: it is nobody's edit, and one that is lost only leaves the marks standing.
 */
export function useScheduleNews(): News {
  const { memberId, connection, ask } = useWorkspace();
  const inFront = useStore(connection, (now) => now.inFront);
  const reachable = useStore(connection, ({ online, ailing }) => online && !ailing);
  const unopened = useRecords('scheduleNotices', { memberId, opened: false });
  const [read, setRead] = useState<News>();
  if (read && !inFront) setRead(undefined);

  useFocusEffect(
    useCallback(() => {
      if (!inFront || !reachable || unopened.length === 0) return;
      const glance = setTimeout(() => {
        setRead((earlier) => ({ ...earlier, ...byJob(unopened) }));
        const notices = unopened.slice(0, MOST_AT_ONCE).map(({ id, latest }) => ({ id, seen: latest }));
        ask(crewEndpoints.see, { notices }).catch(() => {});
      }, GLANCE_MS);
      return () => clearTimeout(glance);
    }, [inFront, reachable, unopened, ask]),
  );

  return { ...read, ...byJob(unopened) };
}
