import type { KindRules } from '../records/kindRules';
import type { Where } from '../records/query';

export const UNREAD: Where<'officeNotes'> = { readAt: null };

export const officeNoteRules: KindRules<'officeNotes'> = {
  workingSet: ({ since }) => [UNREAD, { createdAt: { gte: since } }],
};
