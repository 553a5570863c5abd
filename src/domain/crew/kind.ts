import type { KindRules } from '../records/kindRules';

export const absenceRules: KindRules<'absences'> = {
  order: { by: 'from' },
  filter: ({ from, to, ...fields }) => ({ ...fields, from: { lte: to }, to: { gte: from } }),
};

export const scheduleNoticeRules: KindRules<'scheduleNotices'> = {
  workingSet: ({ since }) => [{ opened: false, updatedAt: { gte: since } }],
};
