import type { KindRules } from '../records/kindRules';

export const requestRules: KindRules<'requests'> = {
  workingSet: ({ since }) => [{ status: 'new' }, { updatedAt: { gte: since } }],
  files: { keys: ({ photoKeys }) => photoKeys, photosOnly: true },
};
