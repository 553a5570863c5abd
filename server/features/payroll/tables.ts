import { sql } from 'drizzle-orm';
import { date, index, json, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { PayLine } from '@contracts/payroll';
import { byAge, instant, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';
import { members } from '../members/tables';

const periodColumns = { from: date().notNull(), to: date().notNull() };

export const payRuns = pgTable(
  'pay_runs',
  {
    ...recordColumns,
    ...periodColumns,
    wageMinor: minorUnits().notNull(),
    approvedBy: uuid().notNull(),
    reopenedAt: instant(),
    reopenedBy: uuid(),
    reopenReason: text(),
  },
  (t) => [
    ...recordKeys('pay_runs', t),
    ownedByBusiness('pay_runs', t.businessId),
    uniqueIndex('pay_runs_approved_once')
      .on(t.businessId, t.from)
      .where(sql`reopened_at is null`),
  ],
);

export const payslips = pgTable(
  'payslips',
  {
    ...recordColumns,
    ...periodColumns,
    payRunId: uuid().notNull(),
    memberId: uuid().notNull(),
    lines: json().$type<PayLine[]>().notNull(),
  },
  (t) => [
    ...recordKeys('payslips', t),
    link('payslips_run', [t.businessId, t.payRunId], payRuns),
    link('payslips_member', [t.businessId, t.memberId], members),
    index('payslips_by_end').on(t.businessId, t.to),
    byAge('payslips', t),
  ],
);
