import { sql } from 'drizzle-orm';
import { addDays, type DayRange, startOfDay } from '@/domain/calendar/days';
import { groupBy } from '@/domain/lists';
import { columnSums } from '@/domain/reports/layouts';
import { type ClockedVisit, ratiosOf, wageFiguresOf } from '@/domain/reports/pricing';
import type { Business } from '@contracts/business';
import type { Named, Report, WageFigures } from '@contracts/reports';
import { isAmong, prepared } from '../../db/statements';
import type { Scope } from '../../records/storage';
import { customers } from '../customers/tables';
import { jobs } from '../jobs/tables';
import { timeEntries } from '../time/tables';

const wageShare = ({ wageMinor, priceMinor }: WageFigures): number => wageMinor / Math.max(priceMinor, 1);

/** The visits that began on these days, each with all that was clocked on it, and the highest share of wages first. */
export async function wagesAgainstPrice(
  { db, businessId }: Scope,
  { from, to }: DayRange,
  { timeZone }: Business,
): Promise<Report<WageFigures>> {
  const [visits, [{ outsideMinor }]] = await Promise.all([
    prepared<ClockedVisit & { customerId: string }>(
      db,
      sql`select customer_id as "customerId", status, hourly, unbillable, price_minor as "priceMinor",
          cancellation_fee_minor as "cancellationFeeMinor", clocked.*
        from ${jobs}, lateral (
          select coalesce(sum(minutes), 0) as minutes, coalesce(sum(wage_minor), 0) as "wageMinor"
          from ${timeEntries} where business_id = jobs.business_id and job_id = jobs.id and deleted_at is null
        ) clocked
        where business_id = ${businessId} and deleted_at is null and status in ('completed', 'cancelled')
          and start >= ${startOfDay(from, timeZone)} and start < ${startOfDay(addDays(to, 1), timeZone)}
          and (status = 'completed' or minutes > 0)`,
    ),
    prepared<{ outsideMinor: number }>(
      db,
      sql`select coalesce(sum(wage_minor), 0) as "outsideMinor" from ${timeEntries}
        where business_id = ${businessId} and day between ${from} and ${to} and job_id is null and deleted_at is null`,
    ),
  ]);
  const visitsOf = groupBy(visits, ({ customerId }) => customerId);
  const served = await prepared<Named<object>>(
    db,
    sql`select id, name from ${customers} where business_id = ${businessId} and id ${isAmong([...visitsOf.keys()])} order by id`,
  );
  const rows = served
    .map(({ id, name }) => ({ id, name, ...wageFiguresOf(visitsOf.get(id)!) }))
    .sort((a, b) => wageShare(b) - wageShare(a));
  const total = columnSums<WageFigures>('wages', rows);
  return { rows, total: { ...total, ...ratiosOf(total) }, outsideMinor };
}
