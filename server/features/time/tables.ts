import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Break, TimeClaim, TimeEntry, TimeFlag } from '@contracts/time';
import { instant, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { jobs } from '../jobs/tables';
import { members } from '../members/tables';

const workedColumns = {
  memberId: uuid().notNull(),
  jobId: uuid(),
  travel: boolean().notNull(),
  clockIn: instant().notNull(),
  clockOut: instant(),
  breaks: jsonb().$type<Break[]>().notNull(),
  day: date().notNull(),
};

export const timeEntries = pgTable(
  'time_entries',
  {
    ...recordColumns,
    ...workedColumns,
    paidBreakMinutes: integer().notNull(),
    minutes: integer().notNull(),
    wageRateMinor: minorUnits().notNull(),
    wageMinor: minorUnits().notNull(),
    adjustedOn: date(),
    flags: text().$type<TimeFlag>().array().notNull(),
    clearedFlags: text().$type<TimeFlag>().array().notNull(),
    editedBy: uuid(),
    editReason: text(),
    edits: jsonb().$type<TimeEntry['edits']>().notNull(),
  },
  (t) => [
    ...recordKeys('time_entries', t),
    link('time_entries_member', [t.businessId, t.memberId], members),
    link('time_entries_job', [t.businessId, t.jobId], jobs),
    uniqueIndex('time_entries_one_open')
      .on(t.businessId, t.memberId)
      .where(sql`clock_out is null and deleted_at is null`),
    index('time_entries_by_start').on(t.businessId, t.clockIn, t.id),
    index('time_entries_by_day').on(t.businessId, t.day),
    index('time_entries_by_member').on(t.businessId, t.memberId, t.clockOut),
    index('time_entries_by_member_start').on(t.businessId, t.memberId, t.clockIn, t.id),
    index('time_entries_flagged')
      .on(t.businessId, t.day)
      .where(sql`flags is distinct from '{}'`),
    index('time_entries_by_job').on(t.businessId, t.jobId),
    index('time_entries_late')
      .on(t.businessId, t.adjustedOn)
      .where(sql`adjusted_on is not null`),
  ],
);

export const timeClaims = pgTable(
  'time_claims',
  {
    ...recordColumns,
    ...workedColumns,
    entryId: uuid(),
    source: text().$type<TimeClaim['source']>().notNull(),
    reason: text().notNull(),
    status: text().$type<TimeClaim['status']>().notNull(),
    decidedBy: uuid(),
    declineReason: text(),
  },
  (t) => [
    ...recordKeys('time_claims', t),
    link('time_claims_member', [t.businessId, t.memberId], members),
    link('time_claims_entry', [t.businessId, t.entryId], timeEntries),
    link('time_claims_job', [t.businessId, t.jobId], jobs),
    index('time_claims_by_day').on(t.businessId, t.day),
    index('time_claims_by_start').on(t.businessId, t.clockIn, t.id),
  ],
);
