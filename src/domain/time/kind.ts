import type { Day } from '@contracts/stored';
import type { DayRange } from '../calendar/days';
import type { KindRules } from '../records/kindRules';
import type { Comparison } from '../records/query';
import { flagsAt } from './flags';

/** Worked time belongs, whole, to the day on which it began. Other filters pass through. */
export const begunDuring = ({ from, to, ...fields }: Partial<DayRange>): { day: Comparison<Day> } => ({
  ...fields,
  day: { gte: from, lte: to },
});

export const timeEntryRules: KindRules<'timeEntries'> = {
  order: { by: 'clockIn', descending: true },
  filter: begunDuring,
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
  filter: begunDuring,
  workingSet: ({ from }) => [{ day: { gte: from } }, { status: 'waiting' }],
};
