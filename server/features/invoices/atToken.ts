import { sql } from 'drizzle-orm';
import { asOf } from '@/domain/kinds';
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import { type Refusal, refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { type Db, prepared } from '../../db/database';
import { getRecord } from '../../records/select';
import { invoices } from './tables';

const notActive = (): Refusal => refusal('not_found', 'This invoice link is not active.');

/** The invoice behind a public link, as it stands now. One that was never sent has no page, even once void. */
export async function needInvoiceAt(
  db: Db,
  token: string,
  now: Instant,
): Promise<{ invoice: Invoice; business: Business }> {
  const [found] = await prepared<{ businessId: string; id: string }>(
    db,
    sql`select business_id as "businessId", id from ${invoices}
      where public_token = ${token} and issue_date is not null`,
  );
  if (!found) throw notActive();
  const scope = { db, businessId: found.businessId };
  const [stored, business] = await Promise.all([
    getRecord(scope, 'invoices', found.id),
    getRecord(scope, 'businesses', found.businessId),
  ]);
  // A business that is being deleted goes before its invoices.
  if (!stored || !business) throw notActive();
  return { invoice: asOf('invoices', stored, { business, now }), business };
}
