import { sql } from 'drizzle-orm';
import type { Where } from '@/domain/records/query';
import { find, type Steps } from '@/domain/records/steps';
import type { CsvFile } from '@/domain/exports/csv';
import { timesheetCsv } from '@/domain/time/csv';
import { begunDuring } from '@/domain/time/kind';
import { timesheetReach, timesheetsOf } from '@/domain/time/timesheets';
import type { Business } from '@contracts/business';
import type { InputOf } from '@contracts/endpoint';
import type { Kind, RecordOf } from '@contracts/kinds';
import type { PayTotals } from '@contracts/payroll';
import type { timeEndpoints, TimeEntry, TimeTotals } from '@contracts/time';
import { prepared } from '../../db/database';
import { allOf, notDeleted, toConditions } from '../../records/select';
import type { Scope } from '../../records/storage';
import { timeEntries } from './tables';

type Period = InputOf<typeof timeEndpoints.timesheets>;

export function readTotals(
  { db, businessId }: Scope,
  period: Period,
): Promise<(TimeTotals & { memberId: string })[]> {
  const conditions = toConditions('timeEntries', { businessId, ...begunDuring(period) });
  return prepared(
    db,
    sql`select member_id as "memberId", sum(minutes) as minutes, sum(wage_minor) as "wageMinor"
      from ${timeEntries} where ${notDeleted('timeEntries')} and ${allOf(conditions)} group by 1 order by 1`,
  );
}

function* byId<K extends Kind>(kind: K, where: Where<K>): Steps<Map<string, RecordOf<K>>> {
  return new Map((yield* find(kind, where)).map((record) => [record.id, record]));
}

const inReach = (period: Period, business: Business): Steps<TimeEntry[]> =>
  find('timeEntries', begunDuring({ ...period, ...timesheetReach(period, business) }));

/** Overtime needs the entries themselves, where plain totals are summed by the database. */
export function* readTotalsWithOvertime(
  period: Period,
  business: Business,
): Steps<(PayTotals & { memberId: string })[]> {
  return timesheetsOf(yield* inReach(period, business), period, yield* byId('members', {}), business).flatMap(
    ({ member, entries, overtime, ...totals }) =>
      entries.length + overtime.length > 0 ? { memberId: member.id, ...totals } : [],
  );
}

export function* readCsv(period: Period, business: Business): Steps<CsvFile> {
  const entries = yield* inReach(period, business);
  const members = yield* byId('members', {});
  const jobs = yield* byId('jobs', { id: { in: entries.flatMap(({ jobId }) => jobId ?? []) } });
  const customerIds = [...jobs.values()].map(({ customerId }) => customerId);
  const customers = yield* byId('customers', { id: { in: customerIds } });
  return timesheetCsv(entries, period, { members, jobs, customers }, business);
}
