import { use, useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '@/domain/calendar/days';
import type { Day, Instant } from '@contracts/stored';
import { SignedInContext } from './useSession';

/** The time, cut to the minute or to another step. It renders again only when that changes. */
export function useNow(stepMs = MINUTE_MS): Instant {
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(notify, Math.min(stepMs / 4, 1_000));
      return () => clearInterval(timer);
    },
    [stepMs],
  );
  const steps = useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs));
  return new Date(steps * stepMs).toISOString();
}

/** The business's today. */
export const useToday = (): Day => use(SignedInContext)!.today;
