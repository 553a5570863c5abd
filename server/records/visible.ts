/** Reads as a member: only the records and fields that the role table gives them. */
import { type SQL, sql } from 'drizzle-orm';
import { present } from '@/domain/access/present';
import { adminsOnly, type Sight, sightOf } from '@/domain/access/roles';
import { visitsAtHand } from '@/domain/places/crewNotes';
import type { Viewer } from '@/domain/records/operation';
import { notFound } from '@/domain/records/steps';
import { type Kind, KIND_NAMES, type RecordOf, type RowOf } from '@contracts/kinds';
import type { Db } from '../db/database';
import { isAmong } from '../db/statements';
import { sendAhead } from '../db/transaction';
import { jobAssignments } from '../features/jobs/tables';
import { hasVisit } from '../features/places/crewNotes';
import { allOf, notDeleted, select, type Selection, toConditions } from './select';
import { columnOf, type Reassigned, STORAGE, type WriteScope } from './storage';

/** `now`: the member sees the record. `ever`: they see it, or did so once. */
function seenBy(kind: Kind, viewer: Viewer, when: 'now' | 'ever'): SQL[] {
  const member = viewer.actor;
  const sight: Sight<Kind> | undefined = sightOf(kind, member.role);
  if (!sight) throw adminsOnly();
  const { table } = STORAGE[kind];
  const once = when === 'ever' && sight.through?.once;
  const conditions = toConditions(kind, {
    ...(!once && sight.where),
    ...(sight.own && { [sight.own]: member.id }),
  });
  if (when === 'now') conditions.push(notDeleted(kind));
  if (when === 'now' && sight.atHand) {
    conditions.push(hasVisit(allOf(toConditions('jobs', visitsAtHand(viewer)))));
  }
  if (sight.through) {
    const { businessId, memberId, endedAt, [sight.through.assigned]: assigned } = jobAssignments;
    // The offset keeps it one look-up a record. As a join, PostgreSQL may read all years' assignments for each.
    conditions.push(sql`exists (select from ${jobAssignments}
      where ${businessId} = ${table.businessId} and ${memberId} = ${member.id}
        and ${assigned} = ${once ? sql`any(${columnOf(kind, once)})` : columnOf(kind, sight.through.field)}
        and (${endedAt} is null ${when === 'ever' ? sql`or ${endedAt} > ${table.createdAt}` : undefined}) offset 0)`);
  }
  return conditions;
}

export async function readVisible<K extends Kind>(
  db: Db,
  viewer: Viewer,
  kind: K,
  selection: Selection<K>,
): Promise<RecordOf<K>[]> {
  const conditions = [...seenBy(kind, viewer, 'now'), ...selection.conditions];
  const records = await select({ db, businessId: viewer.business.id }, kind, { ...selection, conditions });
  return records.map((record) => present(kind, record, viewer));
}

/** The record, or a 404 if it is missing or not the viewer's to see. */
export async function needVisible<K extends Kind>(
  db: Db,
  viewer: Viewer,
  kind: K,
  id: string,
): Promise<RecordOf<K>> {
  const [record] = await readVisible(db, viewer, kind, {
    conditions: [sql`${columnOf(kind, 'id')} = ${id}`],
    few: true,
  });
  if (!record) throw notFound(kind);
  return record;
}

/** Like `readVisible`, with a tombstone for each record that the viewer once saw and no longer does. */
export async function readChanges<K extends Kind>(
  db: Db,
  viewer: Viewer,
  kind: K,
  selection: Selection<K>,
): Promise<RowOf<K>[]> {
  const rows = await select<K, { shown?: boolean }>({ db, businessId: viewer.business.id }, kind, {
    ...selection,
    conditions: [...seenBy(kind, viewer, 'ever'), ...selection.conditions],
    extra: sql`${allOf(seenBy(kind, viewer, 'now'))} as shown`,
  });
  return rows.map((row) => {
    if (!row.shown) return { id: row.id, deleted: true, updatedAt: row.updatedAt };
    delete row.shown;
    return present(kind, row, viewer);
  });
}

/** Restamps all that is seen through these jobs and customers, so that new viewers get it and former ones lose it. */
export function restampSeenThrough({ db, businessId, stamp }: WriteScope, reassigned: Reassigned): void {
  const updates = KIND_NAMES.flatMap((kind) => {
    const through = sightOf(kind, 'staff')?.through;
    // The jobs themselves have just been written.
    if (!through || kind === 'jobs' || reassigned[through.assigned].length === 0) return [];
    const { table } = STORAGE[kind];
    return sql`${sql.identifier(`restamped_${kind}`)} as (update ${table} set updated_at = ${stamp}
      where ${table.businessId} = ${businessId} and ${table.updatedAt} <> ${stamp} and ${notDeleted(kind)}
        and ${columnOf(kind, through.field)} ${isAmong([...new Set(reassigned[through.assigned])])})`;
  });
  sendAhead(db, sql`with ${sql.join(updates, sql`, `)} select`);
}
