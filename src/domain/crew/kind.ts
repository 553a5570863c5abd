import type { KindRules } from '../records/kindRules';

export const absenceRules: KindRules<'absences'> = {};

export const scheduleNoticeRules: KindRules<'scheduleNotices'> = {};
