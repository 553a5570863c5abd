/** Reading that may reach past what the device holds. What is held shows at once; the rest is fetched. */
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Loading } from '@/components/ui/LoadNotice';
import { asOf, listing } from '@/domain/kinds';
import { coverage, listKey } from '@/services/sync/history';
import type { FiltersOf, Kind, RecordOf } from '@contracts/kinds';
import { LIMITS } from '@contracts/limits';
import { useByContent, useOccasion, useRecords } from './useRecords';
import { useOnline, useWorkspace } from './useSession';
import { useShown } from './useShown';

interface Fetching extends Loading {
  /** With `paged`: older records are still to be had. */
  hasMore: boolean;
  loadMore(): void;
}

function useFetching<K extends Kind>(
  kind: K,
  literalFilters: FiltersOf<K>,
  extent: 'none' | 'paged' | 'whole',
): Fetching {
  const { records, connection, fetchPage, sync } = useWorkspace();
  const online = useOnline();
  const ailing = useStore(connection, (now) => now.ailing);
  const filters = useByContent(literalFilters);
  const key = listKey(kind, filters);
  const synced = useStore(records, ({ progress }) => progress.days !== undefined);
  const held = useStore(records, ({ progress }) => coverage(progress, kind, filters));
  const nextPage = useStore(records, ({ progress }) => `${key} ${progress.lists[key]}`);
  const [askedPage, setAskedPage] = useState<string>();
  const [failedPage, setFailedPage] = useState<string>();

  const wanted =
    extent !== 'none' &&
    held !== 'whole' &&
    (extent === 'whole' || held === 'unknown' || askedPage === nextPage);
  if ((!online || ailing) && failedPage) setFailedPage(undefined);
  const failed = ailing || failedPage === nextPage;
  const state = !wanted ? 'ready' : !online ? 'offline' : failed ? 'failed' : 'loading';

  useEffect(() => {
    if (state !== 'loading' || !synced) return;
    fetchPage(kind, filters, extent === 'paged' ? LIMITS.defaultPage : LIMITS.largestPage).catch(() =>
      setFailedPage(nextPage),
    );
  }, [state, synced, fetchPage, kind, filters, extent, nextPage]);

  return {
    state,
    retry: () => (ailing ? void sync() : setFailedPage(undefined)),
    hasMore: held === 'some',
    loadMore: () => setAskedPage(nextPage),
  };
}

/** A list as the API defines it. It is fetched whole, or with `paged` a page at each `loadMore`. */
export function useList<K extends Kind>(
  kind: K,
  filters: FiltersOf<K>,
  { paged = false }: { paged?: boolean } = {},
): Fetching & { records: RecordOf<K>[] } {
  const { where, order } = listing(kind, filters, useOccasion());
  return {
    records: useRecords(kind, where, order),
    ...useFetching(kind, filters, paged ? 'paged' : 'whole'),
  };
}

/** One record. If the state is `ready` and there is none, it is gone or not this member's to see. */
export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): Loading & { record: RecordOf<K> | undefined } {
  const stored = useShown(({ tables }) => (id ? tables[kind].get(id) : undefined));
  const occasion = useOccasion();
  const record = useMemo(() => stored && asOf(kind, stored, occasion), [kind, stored, occasion]);
  const { state, retry } = useFetching(kind, { id } as FiltersOf<K>, id && !stored ? 'whole' : 'none');
  return { record, state, retry };
}
