import { baseRecord } from './stored';

export const seriesSchema = baseRecord.extend({});

export const seriesFilters = baseRecord.pick({});
