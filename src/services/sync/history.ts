/** Fetches lists that reach past the working set. Once fetched, sync keeps them up to date. */
import { type DayRange, dayOf } from '@/domain/calendar/days';
import { KIND_RULES } from '@/domain/kinds';
import { workingDays } from '@/domain/records/kindRules';
import type { Progress } from '@/stores/records';
import type { ArgsOf } from '@contracts/endpoint';
import type { FiltersOf, Kind } from '@contracts/kinds';
import { LIMITS } from '@contracts/limits';
import { listEndpoint } from '@contracts/lists';
import type { Day } from '@contracts/stored';
import type { Intake } from './intake';
import type { Parts } from './parts';
import { persistentTask } from './persistentTask';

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

export function createHistory({ api, records, business, clock, closed }: Parts, intake: Intake): FetchPage {
  const progress = (): Progress => records.getState().progress;

  const fetchPage: FetchPage = async (kind, filters, limit) => {
    const key = listKey(kind, filters);
    const round = intake.round();
    const endpoint = listEndpoint(kind);
    const query = { ...filters, limit, after: progress().lists[key] ?? undefined } as ArgsOf<typeof endpoint>;
    const { items, next } = await api.call(endpoint, query);
    if (intake.round() === round)
      intake.take({ [kind]: items }, { lists: { ...progress().lists, [key]: next } });
  };

  /** Takes the jobs of the days that time has brought within reach, so that they are there offline too. */
  const keepAhead = persistentTask(async () => {
    const { days } = progress();
    const { to } = workingDays({ business, now: clock() });
    if (!days || to <= days.to) return;
    const filters = { from: days.to, to };
    while (progress().days === days && coverage(progress(), 'jobs', filters) !== 'whole')
      await fetchPage('jobs', filters, LIMITS.largestPage);
    if (progress().days === days) intake.take({}, { days: { ...days, to } });
  }, closed);

  let lookedOn: Day | undefined;
  records.subscribe(({ progress: { syncedAt } }) => {
    const today = syncedAt && dayOf(syncedAt, business.timeZone);
    if (today !== lookedOn) void keepAhead();
    lookedOn = today;
  });

  return fetchPage;
}
