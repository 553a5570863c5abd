import type { KindRules } from '../records/kindRules';

export const timeEntryRules: KindRules<'timeEntries'> = {
  order: { by: 'clockIn', descending: true },
  filter: ({ from, to, ...fields }) => ({ ...fields, day: { gte: from, lte: to } }),
  workingSet: ({ from }) => [{ day: { gte: from } }, { clockOut: null }, { flags: { not: [] } }],
};

export const timeClaimRules: KindRules<'timeClaims'> = {
  workingSet: ({ since }) => [{ status: 'waiting' }, { updatedAt: { gte: since } }],
};
