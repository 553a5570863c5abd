import { type ReactNode, useDeferredValue } from 'react';

/** For what starts out of sight: it is first drawn just after the rest has been painted. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
