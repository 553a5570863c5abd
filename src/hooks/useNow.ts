import { useCallback, useSyncExternalStore } from 'react';
import { dayOf, MINUTE_MS } from '@/domain/calendar/days';
import type { Day, Instant } from '@contracts/stored';
import { useBusiness } from './useSession';

/** Renders again only when the value read from the clock changes. */
function useClock(read: (nowMs: number) => string, everyMs: number): string {
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(notify, everyMs);
      return () => clearInterval(timer);
    },
    [everyMs],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

/** The time, cut to the minute or to another step. */
export const useNow = (stepMs = MINUTE_MS): Instant =>
  useClock((now) => new Date(now - (now % stepMs)).toISOString(), Math.min(stepMs / 4, 1_000));

/** The business's today. */
export function useToday(): Day {
  const { timeZone } = useBusiness();
  return useClock((now) => dayOf(new Date(now).toISOString(), timeZone), 10_000);
}
