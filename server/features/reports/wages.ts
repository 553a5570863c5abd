import { sql } from 'drizzle-orm';
import { addDays, type DayRange, startOfDay } from '@/domain/calendar/days';
import { columnSums } from '@/domain/reports/layouts';
import { type ClockedVisit, ratiosOf, wageFiguresOf } from '@/domain/reports/pricing';
import type { Business } from '@contracts/business';
import type { Named, Report, WageFigures } from '@contracts/reports';
import { prepared } from '../../db/database';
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
  const served = await prepared<Named<{ visits: ClockedVisit[] }>>(
    db,
    sql`select id, name, visits from (
        select customer_id as id, json_agg(visit) as visits from ${jobs}, lateral (
          select status, hourly, unbillable, price_minor as "priceMinor", cancellation_fee_minor as "cancellationFeeMinor",
            coalesce(sum(minutes), 0) as minutes, coalesce(sum(wage_minor), 0) as "wageMinor"
          from ${timeEntries} where business_id = jobs.business_id and job_id = jobs.id and deleted_at is null
        ) visit
        where business_id = ${businessId} and deleted_at is null and jobs.status in ('completed', 'cancelled')
          and start >= ${startOfDay(from, timeZone)} and start < ${startOfDay(addDays(to, 1), timeZone)}
          and (jobs.status = 'completed' or minutes > 0)
        group by customer_id
      ) grouped join ${customers} using (id) where business_id = ${businessId} order by id`,
  );
  const rows = served
    .map(({ id, name, visits }) => ({ id, name, ...wageFiguresOf(visits) }))
    .sort((a, b) => wageShare(b) - wageShare(a));
  const [{ outsideMinor }] = await prepared<{ outsideMinor: number }>(
    db,
    sql`select coalesce(sum(wage_minor), 0) as "outsideMinor" from ${timeEntries}
      where business_id = ${businessId} and day between ${from} and ${to} and job_id is null and deleted_at is null`,
  );
  const total = columnSums<WageFigures>('wages', rows);
  return { rows, total: { ...total, ...ratiosOf(total) }, outsideMinor };
}
