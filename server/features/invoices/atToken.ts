import { sql } from 'drizzle-orm';
import { asOf } from '@/domain/kinds';
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import { refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { type Db, prepared } from '../../db/database';
import { AS_JSON, notDeleted } from '../../records/select';
import { businesses } from '../business/tables';
import { invoices } from './tables';

/** The invoice behind a public link, as it stands now. One that was never sent has no page, even once void. */
export async function needInvoiceAt(
  db: Db,
  token: string,
  now: Instant,
): Promise<{ invoice: Invoice; business: Business }> {
  // A business that is being deleted goes before its invoices.
  const [found] = await prepared<{ invoice: Invoice; business: Business }>(
    db,
    sql`select ${AS_JSON.invoices} as invoice, ${AS_JSON.businesses} as business
      from ${invoices} join ${businesses} using (business_id)
      where public_token = ${token} and issue_date is not null and ${notDeleted('businesses')}`,
  );
  if (!found) throw refusal('not_found', 'This invoice link is not active.');
  const { invoice, business } = found;
  return { invoice: asOf('invoices', invoice, { business, now }), business };
}
