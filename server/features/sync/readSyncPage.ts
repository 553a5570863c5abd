/**
 * A pass goes through the kinds in order, up to the stamp at which it began. A record that changes during a
 * pass moves beyond that stamp, so the next pass brings it.
 */
import { sql } from 'drizzle-orm';
import { sightOf } from '@/domain/access/roles';
import { KIND_RULES } from '@/domain/kinds';
import { workingDays } from '@/domain/records/kindRules';
import type { Viewer } from '@/domain/records/operation';
import type { Where } from '@/domain/records/query';
import { type Kind, KIND_NAMES, type RowOf, type Rows } from '@contracts/kinds';
import type { Instant } from '@contracts/stored';
import type { SyncPage } from '@contracts/sync';
import { type Db, prepared } from '../../db/database';
import { rendered } from '../../db/statements';
import { encodeCursor } from '../../http/cursor';
import { allOf, anyOf, toConditions } from '../../records/select';
import { STORAGE } from '../../records/storage';
import { readChanges, readVisible } from '../../records/visible';
import { latestStamp, type Position } from './position';

const PAGE_ROWS = 2_000;

const HAS_CHANGED = rendered(
  KIND_NAMES.map(
    (kind) => sql`(select max(updated_at) from ${STORAGE[kind].table} where business_id = asked.business)
      > asked.since as ${sql.identifier(kind)}`,
  ),
);

/** One statement, since most syncs bring a change to one kind out of two dozen. */
async function kindsChanged(db: Db, businessId: string, since: Instant): Promise<Kind[]> {
  const [changed] = await prepared<Record<Kind, boolean>>(
    db,
    sql`select ${HAS_CHANGED} from (select ${businessId}::uuid as business, ${since}::timestamptz as since) asked`,
  );
  return KIND_NAMES.filter((kind) => changed[kind]);
}

export async function readSyncPage(db: Db, viewer: Viewer, position: Position): Promise<SyncPage> {
  const { view, since } = position;
  const stamp = await latestStamp(db, viewer.business.id);
  const pass = position.pass ?? { began: viewer.now, upTo: stamp, kind: KIND_NAMES[0] };
  const days = workingDays({ business: viewer.business, now: pass.began });

  function read(kind: Kind, limit: number): Promise<RowOf<Kind>[]> {
    const conditions = toConditions(kind, { updatedAt: { gt: since, lte: pass.upTo } });
    const selection = {
      conditions,
      order: { by: 'updatedAt' } as const,
      after: kind === pass.kind ? pass.after : undefined,
      limit,
    };
    if (since) return readChanges(db, viewer, kind, selection);
    const workingSet: Where<Kind>[] = KIND_RULES[kind].workingSet?.(days) ?? [{}];
    conditions.push(anyOf(workingSet.map((where) => allOf(toConditions(kind, where)))));
    return readVisible(db, viewer, kind, selection);
  }

  const rows: Partial<Record<Kind, RowOf<Kind>[]>> = {};
  const wanted = since ? await kindsChanged(db, viewer.business.id, since) : KIND_NAMES;
  let room = PAGE_ROWS;
  for (const kind of KIND_NAMES.slice(KIND_NAMES.indexOf(pass.kind))) {
    const found = wanted.includes(kind) && sightOf(kind, viewer.actor.role) ? await read(kind, room) : [];
    if (found.length > 0) rows[kind] = found;
    room -= found.length;
    if (room === 0) {
      const { updatedAt, id } = found[found.length - 1];
      const next: Position = { view, since, pass: { ...pass, kind, after: [updatedAt, id] } };
      return { rows: rows as Rows, cursor: encodeCursor(next), more: true };
    }
  }
  return {
    rows: rows as Rows,
    cursor: encodeCursor({ view, since: pass.upTo } satisfies Position),
    more: stamp > pass.upTo,
    days: since ? undefined : { from: days.from, to: days.to },
  };
}
