import type { KindRules } from '../records/kindRules';

export const cashReportRules: KindRules<'cashReports'> = {};
