import { useStore } from 'zustand';
import { may, type Permission } from '@/domain/access/roles';
import { type Format, formatFor } from '@/domain/text/format';
import { crewlark } from '@/services/crewlark';
import type { Workspace } from '@/services/workspace';
import type { SessionState } from '@/stores/session';
import type { Business } from '@contracts/business';
import type { Member } from '@contracts/members';

export const useSession = (): SessionState => useStore(crewlark.session);

export const useOnline = (): boolean => useStore(crewlark.connection, ({ online }) => online);

/** This and the hooks below are for members' screens, which are only mounted with a workspace. */
export const useWorkspace = (): Workspace => useStore(crewlark.session, ({ workspace }) => workspace!);

export function useMe(): Member {
  const { shown, memberId } = useWorkspace();
  return useStore(shown, ({ tables }) => tables.members.get(memberId)!);
}

export function useBusiness(): Business {
  const { shown, businessId } = useWorkspace();
  return useStore(shown, ({ tables }) => tables.businesses.get(businessId)!);
}

export const useMay = (permission: Permission): boolean => may(useMe(), permission);

export const useFormat = (): Format => formatFor(useBusiness());
