/** What a business needs once its database has gone back to a backup. */
import { and, between, eq, gte, isNull, ne, sql } from 'drizzle-orm';
import { inviteCodeFrom } from '@/domain/business/codes';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import { INVOICE_COUNTER, numberFrom, writtenNumber } from '@/domain/invoices/numbers';
import { find, later, nextNumber, update } from '@/domain/records/steps';
import type { Instant } from '@contracts/stored';
import { stamps } from '../../db/tables';
import type { Transaction, Writer } from '../../records/writer';
import { invoices } from '../invoices/tables';
import { jobs } from '../jobs/tables';
import { restores } from './tables';

/** Long enough to hold two rounds of monthly billing. */
const SEASON_MS = 62 * DAY_MS;

/** Loading a dump makes new tables, and putting PostgreSQL's own files back starts it anew. */
const THIS_COPY = sql`concat_ws(' ', pg_postmaster_start_time(), 'stamps'::regclass::oid,
  (select oid from pg_database where datname = current_database()))`;

/**
 * Customers hold invoices that the backup does not, and nothing says how many. So this passes over one number for
 * each visit that could have been billed, a season's invoices for each season lost, and at least a hundred more.
 */
async function skipLostNumbers(tx: Transaction, lastKept: Instant): Promise<string> {
  const { db, businessId, stamp } = tx;
  const from = addMs(lastKept, -SEASON_MS);
  const seasons = Math.ceil((Date.parse(stamp) - Date.parse(lastKept)) / SEASON_MS);
  const usual = await db.$count(
    invoices,
    and(eq(invoices.businessId, businessId), gte(invoices.createdAt, from)),
  );
  const billable = await db.$count(
    jobs,
    and(eq(jobs.businessId, businessId), isNull(jobs.invoiceId), between(jobs.start, from, stamp)),
  );
  const reached = (await tx.run(nextNumber(INVOICE_COUNTER, 0)))! + billable + usual * seasons;
  return writtenNumber(await tx.run(numberFrom(Math.ceil(reached / 100) * 100 + 101)));
}

/** A second time on the same copy of the database, it only renews the epoch. */
export const putInOrder = (writer: Writer, businessId: string): Promise<void> =>
  writer.inBusiness(businessId, { action: 'restore' }, async (tx, { business, newId }) => {
    const [{ previous }] = await tx.db
      .update(stamps)
      .set({ epoch: newId() })
      .where(eq(stamps.businessId, businessId))
      .returning();
    const { rowCount: isFirstTime } = await tx.db
      .insert(restores)
      .values({ businessId, copy: THIS_COPY })
      .onConflictDoUpdate({
        target: restores.businessId,
        set: { copy: THIS_COPY },
        setWhere: ne(restores.copy, THIS_COPY),
      });
    if (!isFirstTime) return;

    // The backup's code may be one that was replaced to keep someone out.
    await tx.run(update('businesses', business, { inviteCode: inviteCodeFrom(newId()) }));
    const lastKept = previous!;
    const nextInvoice = await skipLostNumbers(tx, lastKept);
    for (const { email } of await tx.run(
      find('members', { role: 'admin', active: true, userId: { not: null } }),
    )) {
      await tx.run(later('mailRestoreNotice', { id: newId(), to: email, lastKept, nextInvoice }));
    }
  });
