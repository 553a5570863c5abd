import { type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { dayOf } from '@/domain/calendar/days';
import { formatFor } from '@/domain/text/format';
import { useNow } from '@/hooks/useNow';
import { SignedInContext, useSession } from '@/hooks/useSession';

const never = () => () => {};

/** Watches the member, the business and the date once, for all the screens. */
export function SignedInProvider({ children }: { children: ReactNode }): ReactNode {
  const { workspace } = useSession();
  const subscribe = workspace?.shown.subscribe ?? never;
  const me = useSyncExternalStore(subscribe, () =>
    workspace?.shown.getState().tables.members.get(workspace.memberId),
  );
  const business = useSyncExternalStore(subscribe, () =>
    workspace?.shown.getState().tables.businesses.get(workspace.businessId),
  );
  const today = dayOf(useNow(), business?.timeZone ?? 'UTC');
  const signedIn = useMemo(
    () => workspace && me && business && { workspace, me, business, today, format: formatFor(business) },
    [workspace, me, business, today],
  );
  return <SignedInContext value={signedIn}>{children}</SignedInContext>;
}
