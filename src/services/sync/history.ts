/** Fetches lists that reach past the working set. Once fetched, sync keeps them up to date. */
import type { DayRange } from '@/domain/calendar/days';
import { KIND_RULES } from '@/domain/kinds';
import type { Progress } from '@/stores/records';
import type { ArgsOf } from '@contracts/endpoint';
import type { FiltersOf, Kind } from '@contracts/kinds';
import { listEndpoint } from '@contracts/lists';
import type { Intake } from './intake';
import type { Parts } from './parts';

export const listKey = (kind: Kind, filters: object): string =>
  kind + JSON.stringify(filters, Object.keys(filters).sort());

/** How much of a list the device has. */
export function coverage(
  { days, lists }: Progress,
  kind: Kind,
  filters: object,
): 'whole' | 'some' | 'unknown' {
  if (!days) return 'unknown';
  const { from, to } = filters as Partial<DayRange>;
  const next = lists[listKey(kind, filters)];
  if (next === null || !KIND_RULES[kind].workingSet || (from && to && from >= days.from && to <= days.to))
    return 'whole';
  return next ? 'some' : 'unknown';
}

export type FetchPage = <K extends Kind>(kind: K, filters: FiltersOf<K>, limit: number) => Promise<void>;

export function createHistory({ api, records, closed }: Parts, intake: Intake): FetchPage {
  return async (kind, filters, limit) => {
    const key = listKey(kind, filters);
    const { days, lists } = records.getState().progress;
    const endpoint = listEndpoint(kind);
    const query = { ...filters, limit, after: lists[key] ?? undefined } as ArgsOf<typeof endpoint>;
    const { items, next } = await api.call(endpoint, query, { signal: closed });
    const { progress } = records.getState();
    // Other days mean that the device has started over, perhaps with another role.
    if (progress.days === days)
      await intake.take({ [kind]: items }, { lists: { ...progress.lists, [key]: next } });
  };
}
