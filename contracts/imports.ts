import { baseRecord } from './stored';

export const importSchema = baseRecord.extend({});

export const importFilters = baseRecord.pick({});
