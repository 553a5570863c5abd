import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const absences = pgTable('absences', { ...recordColumns, memberId: uuid().notNull() }, (t) => [
  ...recordKeys('absences', t),
  ownedByBusiness('absences', t.businessId),
]);

export const scheduleNotices = pgTable(
  'schedule_notices',
  { ...recordColumns, memberId: uuid().notNull() },
  (t) => [...recordKeys('schedule_notices', t), ownedByBusiness('schedule_notices', t.businessId)],
);
