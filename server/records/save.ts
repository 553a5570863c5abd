/** Writes one record of any kind, with all that must stay in step with it. */
import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { KIND_RULES } from '@/domain/kinds';
import { alreadyExists } from '@/domain/records/steps';
import { byKind, type Kind, type RecordOf } from '@contracts/kinds';
import { prepared } from '../db/database';
import { saveAttachments } from '../features/media/attachments';
import { FIELDS, rendered } from './select';
import { columnOf, STORAGE, type WriteScope } from './storage';
import { restampSeenThrough } from './visible';

const WRITTEN = byKind((kind) => [
  ...FIELDS[kind].filter((field) => field !== 'businessId' && field !== 'id'),
  ...(KIND_RULES[kind].searchText ? ['searchText'] : []),
]);

const COLUMNS = byKind((kind) =>
  rendered(WRITTEN[kind].map((field) => sql`${sql.identifier(toSnakeCase(field))}`)),
);

function valuesOf<K extends Kind>(kind: K, record: RecordOf<K>): SQL {
  const row: Record<string, unknown> = { ...record, searchText: KIND_RULES[kind].searchText?.(record) };
  return sql.join(
    WRITTEN[kind].map((field) => sql.param(row[field], columnOf(kind, field))),
    sql`, `,
  );
}

/** There is no `before` for a new record, and no `after` for one that is deleted. */
export async function saveRecord<K extends Kind>(
  scope: WriteScope,
  kind: K,
  before?: RecordOf<K>,
  after?: RecordOf<K>,
): Promise<void> {
  const { db, businessId, stamp } = scope;
  const { table, saved } = STORAGE[kind];
  const { id } = (after ?? before)!;

  if (before) {
    const changes = after
      ? sql`(${COLUMNS[kind]}) = (${valuesOf(kind, after)})`
      : sql`deleted_at = ${stamp}, updated_at = ${stamp}`;
    await prepared(db, sql`update ${table} set ${changes} where business_id = ${businessId} and id = ${id}`);
  } else {
    const inserted = await prepared(
      db,
      sql`insert into ${table} (business_id, id, ${COLUMNS[kind]}) values (${businessId}, ${id}, ${valuesOf(kind, after!)})
        on conflict (business_id, id) do nothing returning 1`,
    );
    if (inserted.length === 0) throw alreadyExists(kind);
  }

  await saveAttachments(scope, kind, before, after);
  const reassigned = await saved?.(scope, before, after);
  if (reassigned) await restampSeenThrough(scope, reassigned);
}
