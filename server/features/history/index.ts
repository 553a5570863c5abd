import { type SQL, sql } from 'drizzle-orm';
import type { Permission } from '@/domain/access/roles';
import { type Happening, idsIn, tell } from '@/domain/history/telling';
import { notFound } from '@/domain/records/steps';
import * as field from '@contracts/fields';
import { historyEndpoints, type HistoryKind } from '@contracts/history';
import type { Kind } from '@contracts/kinds';
import { LIMITS } from '@contracts/limits';
import { prepared } from '../../db/database';
import { activity } from '../../db/tables';
import { decodeCursor, encodeCursor } from '../../http/cursor';
import { router } from '../../http/serve';
import { columnOf, type Scope, STORAGE } from '../../records/storage';
import type { Feature } from '../../services';
import { activityDetails } from './tables';

const PERMISSIONS: [HistoryKind, Permission][] = [
  ['jobs', 'jobs:manage'],
  ['invoices', 'invoices:manage'],
  ['timeEntries', 'time:manage'],
];

const NAMED_BY: [Kind, field: string][] = [
  ['members', 'name'],
  ['customers', 'name'],
  ['jobs', 'title'],
  ['invoices', 'number'],
];

/** Deleted records too, since their history outlasts them. */
const among = (kind: Kind, businessId: string, ids: string[]): SQL =>
  sql`from ${STORAGE[kind].table} where business_id = ${businessId} and id = any(${sql.param(ids)})`;

async function namesOf({ db, businessId }: Scope, ids: string[]): Promise<Map<string, string>> {
  const selects = NAMED_BY.map(
    ([kind, name]) => sql`select id, ${columnOf(kind, name)} as name ${among(kind, businessId, ids)}`,
  );
  const rows = await prepared<{ id: string; name: string }>(db, sql.join(selects, sql` union all `));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export const historyFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { db } = services.database;

    for (const [kind, permission] of PERMISSIONS) {
      serve(historyEndpoints[kind], permission, async ({ id, limit = LIMITS.defaultPage, after }, call) => {
        const businessId = call.business.id;
        const before = after ? decodeCursor(field.instant, after, 'after') : 'infinity';
        // No row means no such record, and one without `at` a record with nothing more to tell.
        const rows = await prepared<Happening>(
          db,
          sql`select page.* from ${STORAGE[kind].table} subject left join lateral (
              select at, member_id as "memberId", action, details
              from ${activityDetails} join ${activity} using (business_id, at)
              where business_id = subject.business_id and subject_id = subject.id and at < ${before}
              order by at desc limit ${limit + 1}
            ) page on true
            where subject.business_id = ${businessId} and subject.id = ${id} order by at desc`,
        );
        if (rows.length === 0) throw notFound(kind);
        const happenings = rows.filter(({ at }) => at).slice(0, limit);
        return {
          items: tell(happenings, await namesOf({ db, businessId }, idsIn(happenings)), call),
          next: rows.length > limit ? encodeCursor(rows[limit - 1].at) : null,
        };
      });
    }
  },
};
