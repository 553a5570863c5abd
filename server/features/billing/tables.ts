import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const cashReports = pgTable('cash_reports', { ...recordColumns, memberId: uuid().notNull() }, (t) => [
  ...recordKeys('cash_reports', t),
  ownedByBusiness('cash_reports', t.businessId),
]);
