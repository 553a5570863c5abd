import { createContext, use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import type { ShownState } from '@/stores/shown';
import { useWorkspace } from './useSession';

/** A screen's own view of the records, which stands still while it is covered. */
export const ScreenRecords = createContext<StoreApi<ShownState> | undefined>(undefined);

export function useShown<Part>(select: (shown: ShownState) => Part): Part {
  const { shown } = useWorkspace();
  const { subscribe, getState } = use(ScreenRecords) ?? shown;
  return useSyncExternalStore(subscribe, () => select(getState()));
}
