import { customerRules } from '../customers/kind';
import type { KindRules } from '../records/kindRules';

export const requestRules: KindRules<'requests'> = {
  searchText: customerRules.searchText,
  workingSet: ({ since }) => [{ status: 'new' }, { updatedAt: { gte: since } }],
  files: { keys: ({ photoKeys }) => photoKeys, photosOnly: true },
};
