import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CashReport } from '@contracts/billing';
import { byAge, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { customers } from '../customers/tables';
import { jobs } from '../jobs/tables';
import { members } from '../members/tables';

export const cashReports = pgTable(
  'cash_reports',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    jobId: uuid(),
    customerId: uuid(),
    amountMinor: minorUnits().notNull(),
    kind: text().$type<CashReport['kind']>().notNull(),
    receivedOn: date().notNull(),
    note: text().notNull(),
    status: text().$type<CashReport['status']>().notNull(),
    dismissReason: text(),
  },
  (t) => [
    ...recordKeys('cash_reports', t),
    link('cash_reports_member', [t.businessId, t.memberId], members),
    link('cash_reports_job', [t.businessId, t.jobId], jobs),
    link('cash_reports_customer', [t.businessId, t.customerId], customers),
    index('cash_reports_by_status').on(t.businessId, t.status, t.createdAt),
    index('cash_reports_by_job').on(t.businessId, t.jobId),
    byAge('cash_reports', t),
  ],
);
