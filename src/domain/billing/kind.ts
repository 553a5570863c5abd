import type { KindRules } from '../records/kindRules';

export const cashReportRules: KindRules<'cashReports'> = {
  workingSet: ({ since }) => [{ status: 'open' }, { updatedAt: { gte: since } }],
};
