/** One short write shuts everyone out. A task then takes the rest apart, and can begin again at any point. */
import { eq, sql } from 'drizzle-orm';
import { faultOf } from '../../adapters/paymentsHttp';
import { type Db, prepared } from '../../db/database';
import { stamps } from '../../db/tables';
import type { Transaction } from '../../records/writer';
import type { Services } from '../../services';
import { members } from '../members/tables';
import { openCheckouts } from '../payments/checkouts';
import { webhookUrl } from '../payments/connection';
import { readKeys } from '../payments/keys';
import { businesses } from './tables';

/** No statement runs for long, so none keeps a connection from other businesses. */
const ROWS_AT_ONCE = 2_000;

interface Remains {
  /** Not `businessId`, since a task that fails once its business is gone is not tried again. */
  closedId: string;
  /** Stripe's ids of the payment pages that were open. */
  sessionIds: string[];
}

/** Without its own row no link finds the business, and no write gets in. Its members stay signed in, as newcomers. */
export async function closeBusiness(tx: Transaction): Promise<void> {
  const { db, businessId } = tx;
  const sessionIds = (await openCheckouts(tx)).flatMap(({ sessionId }) => sessionId ?? []);
  const remains: Remains = { closedId: businessId, sessionIds };
  await prepared(db, sql`select from graphile_worker.add_job('purgeBusiness', ${JSON.stringify(remains)})`);
  await db.update(members).set({ active: false, userId: null }).where(eq(members.businessId, businessId));
  await db.delete(businesses).where(eq(businesses.businessId, businessId));
}

/**
 * Every table with a `business_id`, read from the catalog so that no new one is forgotten. Each comes before
 * those that it refers to. The stamp goes last of all, and takes the Stripe keys with it.
 */
const tablesToEmpty = (db: Db): Promise<{ name: string; referrers: string | null }[]> =>
  prepared(
    db,
    sql`with recursive owned (id, depth) as (
        select attrelid, 0 from pg_attribute where attname = 'business_id'
        union all
        select conrelid, depth + 1 from pg_constraint join owned on confrelid = id
      ) cycle id set looped using path
      select relname as name,
        (select string_agg(conrelid::regclass::text, ', ') from pg_constraint where confrelid = id) as referrers
      from owned join pg_class on oid = id
      where relkind = 'r' and pg_table_is_visible(oid) and relname not in ('stamps', 'stripe_keys')
      group by relname, id order by max(depth) desc`,
  );

async function deleteRows(db: Db, businessId: string): Promise<void> {
  for (const { name, referrers } of await tablesToEmpty(db)) {
    const table = sql.identifier(name);
    const beyondOneBatch = sql`select from ${table} where business_id = ${businessId} offset ${ROWS_AT_ONCE} limit 1`;
    // Not every foreign key has an index, so each deleted row would scan the dead ones that referred to it.
    if (referrers && (await db.execute(beyondOneBatch)).rowCount) {
      await db.execute(sql`vacuum (analyze, truncate false, index_cleanup on) ${sql.raw(referrers)}`);
    }
    const batch = sql`delete from ${table}
      where ctid = any(array(select ctid from ${table} where business_id = ${businessId} limit ${ROWS_AT_ONCE}))`;
    while ((await db.execute(batch)).rowCount);
  }
}

async function leaveStripe(
  { database: { db }, payments, publicUrl, secret }: Services,
  { closedId: businessId, sessionIds }: Remains,
): Promise<void> {
  const { secretKey } = await readKeys({ db, businessId }, secret);
  if (!secretKey) return;
  const account = payments(secretKey);
  // Trying again cannot help a key that Stripe turns away.
  function unlessTurnedAway(error: unknown): void {
    if (faultOf(error) !== 'bad_key' && faultOf(error) !== 'no_permission') throw error;
  }
  for (const id of sessionIds) await account.expireCheckout(id).catch(unlessTurnedAway);
  await account.removeWebhooks(webhookUrl(publicUrl, businessId)).catch(unlessTurnedAway);
}

export async function purgeBusiness(services: Services, remains: Remains): Promise<void> {
  const { db } = services.database;
  const businessId = remains.closedId;
  // A service that is away holds up only its own part.
  const parts = [
    leaveStripe(services, remains),
    services.media.remove(businessId),
    deleteRows(db, businessId),
  ];
  await Promise.allSettled(parts);
  await Promise.all(parts);
  await db.delete(stamps).where(eq(stamps.businessId, businessId));
}
