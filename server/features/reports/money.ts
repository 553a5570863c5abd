/** The invoices and payments that reports count, as SQL for them to sum. */
import { type SQL, sql } from 'drizzle-orm';
import type { DayRange } from '@/domain/calendar/days';
import { BILLED } from '@/domain/exports/invoices';
import type { PaymentLine } from '@/domain/exports/spreadsheets';
import { prepared } from '../../db/database';
import { allOf, toConditions } from '../../records/select';
import type { Scope } from '../../records/storage';
import { customers } from '../customers/tables';
import { invoices } from '../invoices/tables';
import { payments } from '../payments/tables';

const isBilled = allOf(toConditions('invoices', BILLED));

/** A reversed payment, a mistake or a bounced cheque, is `failed`: it never came. */
const hasArrived = sql`payments.status in ('succeeded', 'refunded')`;
const kept = sql`payments.amount_minor - payments.refunded_minor`;

/** The limit keeps it a look-up. Given a plain join, PostgreSQL reads every year's invoices to sum one. */
const invoiceOf = (businessId: string): SQL => sql`lateral (
  select * from ${invoices} where business_id = ${businessId} and id = invoice_id limit 1) invoices`;

const receivedIn = (businessId: string, { from, to }: DayRange): SQL =>
  sql`payments.business_id = ${businessId} and payments.received_on between ${from} and ${to}`;

const issuedIn = (businessId: string, { from, to }: DayRange): SQL =>
  sql`invoices.business_id = ${businessId} and issue_date between ${from} and ${to} and ${isBilled}`;

/** One row for each invoice issued on these days, and one for each payment received on them, with its invoice. */
export function movements(businessId: string, range: DayRange): SQL {
  const ofInvoice = sql`tax_rate, tax_minor, total_minor`;
  return sql`(
    select ${ofInvoice}, issue_date as day, 1 as issued, total_minor as billed, tax_minor as tax,
      written_off_minor as written_off, 0::bigint as refunded, 0::bigint as collected
    from ${invoices}
    where ${issuedIn(businessId, range)}
    union all
    select ${ofInvoice}, received_on, 0, 0::bigint, 0::bigint, 0::bigint, refunded_minor, ${kept}
    from ${payments}, ${invoiceOf(businessId)}
    where ${receivedIn(businessId, range)} and ${hasArrived} and ${isBilled})`;
}

/** The same amounts, with one row for each invoice. Only those that were issued earlier need looking up. */
export function movementsByInvoice(businessId: string, range: DayRange): SQL {
  const ofInvoice = sql`invoices.customer_id, invoices.job_id, invoices.lines, invoices.subtotal_minor`;
  return sql`(
    with matched as (
      select * from (
        select id, ${ofInvoice}, total_minor, tax_minor, written_off_minor from ${invoices} where ${issuedIn(businessId, range)}
      ) issued full join (
        select invoice_id, sum(refunded_minor)::bigint as refunded, sum(${kept})::bigint as collected
        from ${payments} where ${receivedIn(businessId, range)} and ${hasArrived} group by invoice_id
      ) received on id = invoice_id)
    select ${ofInvoice}, total_minor as billed, tax_minor as tax, written_off_minor as written_off,
      coalesce(refunded, 0) as refunded, coalesce(collected, 0) as collected
    from matched invoices where id is not null
    union all
    select ${ofInvoice}, 0, 0, 0, refunded, collected
    from matched, ${invoiceOf(businessId)} where matched.id is null and ${isBilled})`;
}

/**
 * One row for each invoice that got money on these days: how much, and how much it had got before them. Where
 * these payments account for all that it has got, as they mostly do, no others are looked for.
 */
export function collections(businessId: string, range: DayRange): SQL {
  return sql`(
    select tax_rate, tax_minor, total_minor, collected,
      case when accounted = paid_minor then 0 else (
        select coalesce(sum(${kept}), 0) from ${payments}
        where business_id = ${businessId} and invoice_id = invoices.id and received_on < ${range.from}
          and ${hasArrived}
      ) end as earlier
    from (
      select invoice_id, sum(${kept}) as collected, sum(amount_minor) filter (where not needs_refund) as accounted
      from ${payments} where ${receivedIn(businessId, range)} and ${hasArrived} group by invoice_id
    ) received, ${invoiceOf(businessId)} where ${isBilled})`;
}

export async function collectedOutside({ db, businessId }: Scope, range: DayRange): Promise<number> {
  const [{ amount }] = await prepared<{ amount: number }>(
    db,
    sql`select coalesce(sum(${kept}), 0) as amount
      from ${payments} join ${invoices} on invoices.business_id = ${businessId} and invoices.id = invoice_id
      where ${receivedIn(businessId, range)} and ${hasArrived}
        and (import_id is not null or invoices.status = 'void')`,
  );
  return amount;
}

/** Every payment, counted or not, so that the list can be held against the bank's. */
export const paymentLines = ({ db, businessId }: Scope, range: DayRange): Promise<PaymentLine[]> =>
  prepared(
    db,
    sql`select received_on as "receivedOn", coalesce(parties #>> '{to,name}', customers.name) as customer,
        number, kind, amount_minor as "amountMinor", refunded_minor as "refundedMinor",
        provider_ref as "providerRef", note, reversal_reason as "reversalReason",
        case when ${hasArrived} then ${kept} else 0 end as "collectedMinor",
        case when reversal_reason is not null then 'reversed' when disputed then 'disputed'
          else payments.status end as state,
        case when import_id is not null then 'imported' when invoices.status = 'void' then 'void' end as outside
      from ${payments} cross join ${invoiceOf(businessId)}
      join ${customers} on customers.business_id = invoices.business_id and customers.id = invoices.customer_id
      where ${receivedIn(businessId, range)} order by received_on, payments.created_at, number`,
  );
