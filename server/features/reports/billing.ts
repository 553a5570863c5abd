/** Billed and collected, by month, customer and service, and the tax in both. */
import { type SQL, sql } from 'drizzle-orm';
import type { DayRange } from '@/domain/calendar/days';
import type { BillingFigures, Named, TaxFigures } from '@contracts/reports';
import { prepared } from '../../db/database';
import type { Scope } from '../../records/storage';
import { customers } from '../customers/tables';
import { jobs } from '../jobs/tables';
import { services } from '../services/tables';
import { collections, movements, movementsByInvoice } from './money';

type Rows = Promise<Named<BillingFigures>[]>;

const SUMS = sql`coalesce(sum(billed - tax), 0) as "subtotalMinor", coalesce(sum(tax), 0) as "taxMinor",
  coalesce(sum(billed), 0) as "billedMinor", coalesce(sum(written_off), 0) as "writtenOffMinor",
  coalesce(sum(refunded), 0) as "refundedMinor", coalesce(sum(collected), 0) as "collectedMinor"`;

const LARGEST_FIRST = sql`order by "billedMinor" desc, "collectedMinor" desc, id`;

/** A month in which nothing happened has its row too. */
export const byMonth = ({ db, businessId }: Scope, range: DayRange): Rows =>
  prepared(
    db,
    sql`select month::date as id, to_char(month, 'YYYY-MM') as name, ${SUMS}
      from generate_series(date_trunc('month', ${range.from}::timestamp), ${range.to}::timestamp, '1 month') month
      left join ${movements(businessId, range)} moved on date_trunc('month', day::timestamp) = month
      group by month order by month`,
  );

export const byCustomer = ({ db, businessId }: Scope, range: DayRange): Rows =>
  prepared(
    db,
    sql`select name, summed.*
      from (select customer_id as id, ${SUMS} from ${movementsByInvoice(businessId, range)} moved group by 1) summed
      join ${customers} using (id) where business_id = ${businessId} ${LARGEST_FIRST}`,
  );

const AMOUNTS = ['billed', 'tax', 'written_off', 'refunded', 'collected'].map((name) => sql.raw(name));
const each = (write: (amount: SQL) => SQL): SQL => sql.join(AMOUNTS.map(write), sql`, `);

/**
 * An invoice whose lines name their visits is split by those lines' amounts. Each part is the difference of two
 * rounded running totals, so the parts add up to the whole.
 */
export function byService({ db, businessId }: Scope, range: DayRange): Rows {
  const amounts = each((amount) => amount);
  const shares = each(
    (whole) =>
      sql`case when ${whole} = 0 then 0
        else (round(${whole} * so_far / subtotal_minor) - round(${whole} * (so_far - amount) / subtotal_minor))::bigint end`,
  );
  return prepared(
    db,
    sql`with moved as (
        select job_id, subtotal_minor, ${amounts},
          case when subtotal_minor > 0 and lines @? '$[*].jobId' then lines end as split
        from ${movementsByInvoice(businessId, range)} moved
      ), parts as (
        select job_id, ${amounts} from moved where split is null
        union all
        select coalesce(visit, job_id), ${shares} from moved, lateral (
          select (line ->> 'jobId')::uuid as visit, amount, sum(amount) over (order by place) as so_far
          from jsonb_array_elements(split) with ordinality as lines(line, place),
            round((line -> 'qty')::numeric * (line -> 'unitPriceMinor')::numeric) amount
        ) lines where split is not null
      ), named as (
        select coalesce(services.name, nullif(service_type, ''), 'No service') as name, of_service.*
        from (
          select service_id, service_type, ${each((amount) => sql`sum(${amount})::bigint as ${amount}`)}
          from parts left join lateral (
            select service_id, service_type from ${jobs} where business_id = ${businessId} and id = job_id limit 1
          ) job on true group by 1, 2
        ) of_service
        left join ${services} on services.business_id = ${businessId} and services.id = service_id
      )
      select name as id, name, ${SUMS} from named group by name ${LARGEST_FIRST}`,
  );
}

/** An invoice that is paid in parts yields its tax to the cent, and an overpayment yields no more. */
export function byTaxRate({ db, businessId }: Scope, range: DayRange): Promise<Named<TaxFigures>[]> {
  const taxIn = (amount: SQL): SQL =>
    sql`case when ${amount} = 0 then 0 when ${amount} >= total_minor then tax_minor
      else round(tax_minor::numeric * (${amount}) / total_minor)::bigint end`;
  return prepared(
    db,
    sql`select trim_scale(tax_rate)::text as id, trim_scale(tax_rate) || '%' as name, sum(issued) as invoices,
        sum(subtotal) as "subtotalMinor", sum(tax) as "taxMinor",
        sum(written_off) as "taxWrittenOffMinor", sum(collected) as "taxCollectedMinor"
      from (
        select tax_rate, issued, billed - tax as subtotal, tax, ${taxIn(sql`written_off`)} as written_off, collected
        from ${movements(businessId, range)} moved where issued = 1
        union all
        select tax_rate, 0, 0, 0, 0, ${taxIn(sql`earlier + collected`)} - ${taxIn(sql`earlier`)}
        from ${collections(businessId, range)} paid
      ) taxed group by tax_rate order by tax_rate desc`,
  );
}
