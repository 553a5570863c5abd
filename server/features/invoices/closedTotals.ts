import { type SQL, sql } from 'drizzle-orm';
import type { ClosedTotals } from '@contracts/invoices';
import { prepared } from '../../db/database';
import type { Scope } from '../../records/storage';
import { invoices } from './tables';

/** One statement, so that `upTo` and the sums are of the same moment. */
export async function closedTotals({ db, businessId }: Scope): Promise<ClosedTotals> {
  const ofBusiness = sql`from ${invoices} where business_id = ${businessId}`;
  const tally = (status: string): SQL =>
    sql`(select json_build_object('count', count(*), 'amountMinor', coalesce(sum(total_minor), 0))
      ${ofBusiness} and status = ${status})`;
  const [totals] = await prepared<ClosedTotals>(
    db,
    sql`select ${tally('paid')} as paid, ${tally('void')} as void, (select max(updated_at) ${ofBusiness}) as "upTo"`,
  );
  return totals;
}
