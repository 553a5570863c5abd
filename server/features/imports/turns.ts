import { Semaphore } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { type Database, prepared } from '../../db/database';
import type { Scope } from '../../records/storage';

const LARGE_BYTES = 250_000;

/** A process has the memory for one large file and a small one, or for three small ones. Small ones go first. */
const room = new Semaphore(3);

/** A business's imports run one after another, in every process, or two of the same file would both add it. */
export function inImportTurn<T>(
  database: Database,
  { businessId, fileBytes = 0 }: { businessId: string; fileBytes?: number },
  work: (scope: Scope) => Promise<T>,
): Promise<T> {
  const locked = (): Promise<T> =>
    database.transaction(async (db) => {
      // This transaction only holds the turn, and stands idle while the import writes in others.
      await db.execute(sql`set local idle_in_transaction_session_timeout = '1h'`);
      await prepared(db, sql`select pg_advisory_xact_lock(hashtext('imports'), hashtext(${businessId}))`);
      return work({ db, businessId });
    });
  const weight = fileBytes > LARGE_BYTES ? 2 : 1;
  return room.runExclusive(locked, weight, -weight);
}
