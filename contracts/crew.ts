import { baseRecord, stored } from './stored';

export const absenceSchema = baseRecord.extend({ memberId: stored.id });

export const scheduleNoticeSchema = baseRecord.extend({ memberId: stored.id });

export const absenceFilters = baseRecord.pick({});

export const scheduleNoticeFilters = baseRecord.pick({});
