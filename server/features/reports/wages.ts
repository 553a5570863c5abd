import { sql } from 'drizzle-orm';
import { addDays, type DayRange, startOfDay } from '@/domain/calendar/days';
import { columnSums } from '@/domain/reports/layouts';
import { ratiosOf } from '@/domain/reports/pricing';
import type { Business } from '@contracts/business';
import type { Named, Report, WageFigures } from '@contracts/reports';
import { prepared } from '../../db/database';
import type { Scope } from '../../records/storage';
import { customers } from '../customers/tables';
import { jobs } from '../jobs/tables';
import { timeEntries } from '../time/tables';

/** As `billableLine` prices a visit. */
const PRICE = sql`case when unbillable then 0 when status = 'cancelled' then cancellation_fee_minor
  when hourly then round(minutes::numeric * price_minor / 60)::bigint else price_minor end`;

/**
 * The visits that began on these days, each with all that was clocked on it, and the highest share of wages first.
 * A price with no hours against it would make its customer look cheap to serve, so it is left out.
 */
export async function wagesAgainstPrice(
  { db, businessId }: Scope,
  { from, to }: DayRange,
  { timeZone }: Business,
): Promise<Report<WageFigures>> {
  const rows = await prepared<Named<WageFigures>>(
    db,
    sql`select name, summed.* from (
        select customer_id as id, count(minutes) as visits, count(*) - count(minutes) as unclocked,
          coalesce(sum(minutes), 0) as minutes, coalesce(sum(wage), 0) as "wageMinor",
          coalesce(sum(${PRICE}) filter (where minutes > 0), 0) as "priceMinor"
        from ${jobs}, lateral (
          select nullif(sum(minutes), 0) as minutes, sum(wage_minor)::bigint as wage from ${timeEntries}
          where business_id = jobs.business_id and job_id = jobs.id and deleted_at is null
        ) clocked
        where business_id = ${businessId} and deleted_at is null and status in ('completed', 'cancelled')
          and start >= ${startOfDay(from, timeZone)} and start < ${startOfDay(addDays(to, 1), timeZone)}
          and (status = 'completed' or minutes > 0)
        group by customer_id
      ) summed join ${customers} using (id) where business_id = ${businessId}
      order by "wageMinor"::float / greatest("priceMinor", 1) desc, id`,
  );
  const [{ outsideMinor }] = await prepared<{ outsideMinor: number }>(
    db,
    sql`select coalesce(sum(wage_minor), 0) as "outsideMinor" from ${timeEntries}
      where business_id = ${businessId} and day between ${from} and ${to} and job_id is null and deleted_at is null`,
  );
  const total = columnSums<WageFigures>('wages', rows);
  for (const figures of [...rows, total]) Object.assign(figures, ratiosOf(figures));
  return { rows, total, outsideMinor };
}
