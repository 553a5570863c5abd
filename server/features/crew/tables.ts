import { boolean, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { byAge, link, recordColumns, recordKeys } from '../../db/columns';
import { jobs } from '../jobs/tables';
import { members } from '../members/tables';

export const absences = pgTable(
  'absences',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    from: date().notNull(),
    to: date().notNull(),
    note: text().notNull(),
  },
  (t) => [
    ...recordKeys('absences', t),
    link('absences_member', [t.businessId, t.memberId], members),
    index('absences_by_start').on(t.businessId, t.from, t.id),
  ],
);

export const scheduleNotices = pgTable(
  'schedule_notices',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    jobId: uuid().notNull(),
    latest: jsonb(),
    seen: jsonb(),
    opened: boolean().notNull(),
  },
  (t) => [
    ...recordKeys('schedule_notices', t),
    link('schedule_notices_member', [t.businessId, t.memberId], members),
    link('schedule_notices_job', [t.businessId, t.jobId], jobs),
    uniqueIndex('schedule_notices_one_each').on(t.businessId, t.jobId, t.memberId),
    byAge('schedule_notices', t),
  ],
);
