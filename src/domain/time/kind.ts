import type { Day } from '@contracts/stored';
import { addMs, DAY_MS, type DayRange } from '../calendar/days';
import type { KindRules } from '../records/kindRules';
import type { Comparison } from '../records/query';
import { flagsAt } from './flags';

/** Worked time belongs, whole, to the day on which it began. Other filters pass through. */
export const begunDuring = ({ from, to, ...fields }: Partial<DayRange>): { day: Comparison<Day> } => ({
  ...fields,
  day: { gte: from, lte: to },
});

/** The same records, in any time zone. Lists are in the order of the clock-in, so its bounds say where to begin. */
const listedDuring = (filters: Partial<DayRange>): Record<'day' | 'clockIn', Comparison<string>> => ({
  ...begunDuring(filters),
  clockIn: {
    gt: filters.from && addMs(filters.from, -DAY_MS),
    lt: filters.to && addMs(filters.to, 2 * DAY_MS),
  },
});

export const timeEntryRules: KindRules<'timeEntries'> = {
  order: { by: 'clockIn', descending: true },
  filter: listedDuring,
  workingSet: ({ from }) => [
    { day: { gte: from } },
    { clockOut: null },
    { flags: { not: [] } },
    { adjustedOn: { not: null } },
  ],
  asOf(entry, { now }) {
    const flags = flagsAt(entry, now);
    return flags === entry.flags ? entry : { ...entry, flags };
  },
};

export const timeClaimRules: KindRules<'timeClaims'> = {
  order: { by: 'clockIn', descending: true },
  filter: listedDuring,
  workingSet: ({ from }) => [{ day: { gte: from } }, { status: 'waiting' }],
};
