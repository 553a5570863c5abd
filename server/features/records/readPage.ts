import * as z from 'zod';
import { sightOf } from '@/domain/access/roles';
import { KIND_RULES, listing } from '@/domain/kinds';
import type { Viewer } from '@/domain/records/operation';
import type { Order } from '@/domain/records/query';
import { searchFor, searchTerms } from '@/domain/text/search';
import * as field from '@contracts/fields';
import type { FiltersOf, Kind, RecordOf, RowOf } from '@contracts/kinds';
import { LIMITS } from '@contracts/limits';
import type { ListQuery, Page } from '@contracts/lists';
import { isTombstone } from '@contracts/stored';
import type { Db } from '../../db/database';
import { decodeCursor, encodeCursor } from '../../http/cursor';
import { toConditions } from '../../records/select';
import { readChanges, readVisible } from '../../records/visible';

const positionSchema = z.tuple([z.string(), field.id]);

export async function readPage<K extends Kind>(
  db: Db,
  viewer: Viewer,
  kind: K,
  query: ListQuery<K>,
): Promise<Page<K>> {
  const { limit = LIMITS.defaultPage, after, updatedSince, ...filters } = query;
  const { where, search, order: usualOrder } = listing(kind, filters as FiltersOf<K>, viewer);
  const order: Order<K> = updatedSince ? { by: 'updatedAt' } : usualOrder;

  const conditions = toConditions(kind, { ...where, updatedAt: { gt: updatedSince } });
  // The stored search text holds every field, so a role that sees only some searches what it is shown.
  const searchesShown = search && sightOf(kind, viewer.actor.role)?.fields;
  // What it is shown is part of that text, which narrows the rows down. But a tombstone would betray a hidden match.
  const terms = search && !(searchesShown && updatedSince) ? searchTerms(search) : [];

  let rows: RowOf<K>[] = await (updatedSince ? readChanges : readVisible)(db, viewer, kind, {
    conditions,
    terms,
    order,
    after: after ? decodeCursor(positionSchema, after, 'after') : undefined,
    limit: searchesShown ? undefined : limit + 1,
  });
  if (searchesShown) {
    const matches = searchFor(search);
    rows = rows.filter((row) => isTombstone(row) || matches(KIND_RULES[kind].searchText!(row)));
  }
  const last = rows[limit - 1] as RecordOf<K>;
  return {
    items: rows.slice(0, limit),
    next: rows.length > limit ? encodeCursor([last[order.by], last.id]) : null,
  };
}
