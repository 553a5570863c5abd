import type { KindRules } from '../records/kindRules';

export const seriesRules: KindRules<'series'> = {};
