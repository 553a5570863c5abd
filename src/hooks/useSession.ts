import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { may, type Permission } from '@/domain/access/roles';
import type { Format } from '@/domain/text/format';
import { crewlark } from '@/services/crewlark';
import type { Workspace } from '@/services/workspace';
import type { SessionState } from '@/stores/session';
import type { Business } from '@contracts/business';
import type { Member } from '@contracts/members';
import type { Day } from '@contracts/stored';

export const useSession = (): SessionState => useStore(crewlark.session);

export const useOnline = (): boolean => useStore(crewlark.connection, ({ online }) => online);

/** What nearly every row of every screen reads, and seldom changes. */
export interface SignedIn {
  workspace: Workspace;
  me: Member;
  business: Business;
  format: Format;
  today: Day;
}

export const SignedInContext = createContext<SignedIn | undefined>(undefined);

/** This and the hooks below are for members' screens, which are only mounted with a workspace. */
export const useWorkspace = (): Workspace => use(SignedInContext)!.workspace;

export const useMe = (): Member => use(SignedInContext)!.me;

export const useBusiness = (): Business => use(SignedInContext)!.business;

export const useMay = (permission: Permission): boolean => may(useMe(), permission);

export const useFormat = (): Format => use(SignedInContext)!.format;
