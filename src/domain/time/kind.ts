import type { KindRules } from '../records/kindRules';
import { flagsAt } from './flags';

export const timeEntryRules: KindRules<'timeEntries'> = {
  order: { by: 'clockIn', descending: true },
  filter: ({ from, to, ...fields }) => ({ ...fields, day: { gte: from, lte: to } }),
  workingSet: ({ from }) => [{ day: { gte: from } }, { clockOut: null }, { flags: { not: [] } }],
  asOf(entry, { now }) {
    const flags = flagsAt(entry, now);
    return flags === entry.flags ? entry : { ...entry, flags };
  },
};

export const timeClaimRules: KindRules<'timeClaims'> = {
  order: { by: 'clockIn', descending: true },
  filter: ({ from, to, ...fields }) => ({ ...fields, day: { gte: from, lte: to } }),
  workingSet: ({ from }) => [{ day: { gte: from } }, { status: 'waiting' }],
};
