/** Saves an import, or takes it out again, a batch at a time so that other writes get their turn. */
import { sql } from 'drizzle-orm';
import { v5 as uuidFrom } from 'uuid';
import { IMPORTERS } from '@/domain/imports/importers';
import { insert, update } from '@/domain/records/steps';
import type { Import } from '@contracts/imports';
import type { Kind } from '@contracts/kinds';
import { type Db, prepared } from '../../db/database';
import { activity } from '../../db/tables';
import { type Scope, STORAGE } from '../../records/storage';
import type { MemberCause, Writer } from '../../records/writer';
import type { Services } from '../../services';
import { rememberRows } from './earlierRows';

/** What an import adds has ids that follow from its own, so Undo needs no list of them. */
function* batchesOf({ id, subject }: Import, count: number): Generator<{ from: number; ids: string[] }> {
  const { batchSize } = IMPORTERS[subject];
  for (let from = 0; from < count; from += batchSize) {
    const length = Math.min(batchSize, count - from);
    yield {
      from,
      ids: Array.from({ length }, (_, index) => uuidFrom(`${id}/${from + index}`, uuidFrom.URL)),
    };
  }
}

const ANALYSED_AFTER_BATCHES = [1, 8, 64];

/**
 * Plans that were made while a table was nearly empty scan all of a business's rows for each foreign key.
 * PostgreSQL would notice the growth by itself only after the import.
 */
async function refreshStatistics(db: Db, kinds: Kind[]): Promise<void> {
  const tables = kinds.map((kind) => sql`${STORAGE[kind].table} (business_id, id)`);
  await db.execute(sql`analyze (skip_locked) ${sql.join(tables, sql`, `)}`);
}

export async function saveImport(
  { database, writer }: Services,
  cause: MemberCause,
  { id, ...named }: Pick<Import, 'id' | 'subject' | 'fileName'>,
  items: unknown[],
): Promise<void> {
  const { add, batchSize, kinds, signOf } = IMPORTERS[named.subject];
  const planned = items.length;
  let record = await writer.asMember(cause, (tx) =>
    tx.run(insert('imports', id, { ...named, status: 'running', planned, created: 0, spared: 0 })),
  );
  try {
    for (const { from, ids } of batchesOf(record, planned)) {
      if (ANALYSED_AFTER_BATCHES.includes(from / batchSize)) await refreshStatistics(database.db, kinds);
      const batch = ids.map((itemId, index) => ({ id: itemId, item: items[from + index] }));
      const created = from + ids.length;
      record = await writer.asMember(cause, async (tx, context) => {
        await tx.run(add(batch, id, context));
        if (signOf) {
          await rememberRows(
            tx,
            batch.map((row) => ({ id: row.id, sign: signOf(row.item, context.business) })),
          );
        }
        return tx.run(update('imports', record, { created, status: created < planned ? 'running' : 'done' }));
      });
    }
  } catch (error) {
    await writer.inBusiness(record.businessId, { action: cause.action }, (tx) =>
      tx.run(update('imports', record, { status: 'stopped' })),
    );
    throw error;
  }
}

/**
 * Gives the ids of all that members have written since an import, reading only the new activity each time.
 * A record's `updatedAt` would not do: that also moves when its viewers change.
 */
function touchedSince({ createdAt }: Import): (scope: Scope) => Promise<Set<string>> {
  const touched = new Set<string>();
  let readTo = createdAt;
  return async ({ db, businessId }) => {
    const changes = await prepared<{ id: string; at: string }>(
      db,
      sql`select change ->> 'id' as id, max(at) as at from ${activity}, jsonb_array_elements(changes) change
        where business_id = ${businessId} and at > ${readTo} and member_id is not null
          and action not like 'POST /imports/%' group by 1`,
    );
    for (const { id, at } of changes) {
      touched.add(id);
      if (at > readTo) readTo = at;
    }
    return touched;
  };
}

/** Answers with how many records it spared. */
export async function undoImport(
  writer: Writer,
  cause: MemberCause,
  scope: Scope,
  record: Import,
): Promise<number> {
  const touched = touchedSince(record);
  // The long read is done before any batch holds up the business's writes.
  await touched(scope);
  let spared = 0;
  for (const { ids } of batchesOf(record, record.created)) {
    spared += await writer.asMember(cause, async (tx, context) =>
      tx.run(IMPORTERS[record.subject].undo(ids, await touched(tx), context)),
    );
  }
  return spared;
}
