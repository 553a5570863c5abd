import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { listing } from '@/domain/kinds';
import type { Viewer } from '@/domain/records/operation';
import type { Order } from '@/domain/records/query';
import { searchTerms } from '@/domain/text/search';
import * as field from '@contracts/fields';
import type { FiltersOf, Kind, RecordOf } from '@contracts/kinds';
import { LIMITS } from '@contracts/limits';
import type { ListQuery, Page } from '@contracts/lists';
import type { Db } from '../../db/database';
import { decodeCursor, encodeCursor } from '../../http/cursor';
import { toConditions } from '../../records/select';
import { columnOf } from '../../records/storage';
import { readChanges, readVisible } from '../../records/visible';

const positionSchema = z.tuple([z.string(), field.id]);

const containing = (term: string): string => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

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
  if (search) {
    conditions.push(
      sql`${columnOf(kind, 'searchText')} like all(${sql.param(searchTerms(search).map(containing))})`,
    );
  }

  const rows = await (updatedSince ? readChanges : readVisible)(db, viewer, kind, {
    conditions,
    order,
    after: after ? decodeCursor(positionSchema, after, 'after') : undefined,
    limit: limit + 1,
  });
  const last = rows[limit - 1] as RecordOf<K>;
  return {
    items: rows.slice(0, limit),
    next: rows.length > limit ? encodeCursor([last[order.by], last.id]) : null,
  };
}
