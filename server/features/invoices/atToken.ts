import { sql } from 'drizzle-orm';
import { asOf } from '@/domain/kinds';
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import { refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { type Db, prepared } from '../../db/database';
import { getRecord } from '../../records/select';
import { invoices } from './tables';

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
  if (!found) throw refusal('not_found', 'This invoice link is not active.');
  const scope = { db, businessId: found.businessId };
  const [stored, business] = await Promise.all([
    getRecord(scope, 'invoices', found.id),
    getRecord(scope, 'businesses', found.businessId),
  ]);
  return { invoice: asOf('invoices', stored!, { business: business!, now }), business: business! };
}
