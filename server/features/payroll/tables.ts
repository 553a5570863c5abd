import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const payRuns = pgTable('pay_runs', { ...recordColumns }, (t) => [
  ...recordKeys('pay_runs', t),
  ownedByBusiness('pay_runs', t.businessId),
]);

export const payslips = pgTable('payslips', { ...recordColumns, memberId: uuid().notNull() }, (t) => [
  ...recordKeys('payslips', t),
  ownedByBusiness('payslips', t.businessId),
]);
