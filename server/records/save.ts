/** Writes records of any kind, with all that must stay in step with them. */
import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { DatabaseError } from 'pg';
import { KIND_RULES } from '@/domain/kinds';
import { alreadyExists } from '@/domain/records/steps';
import { byKind, type Kind, type RecordOf } from '@contracts/kinds';
import { isAmong, prepared, rendered } from '../db/statements';
import { leaveRunning, sendAhead } from '../db/transaction';
import { saveAttachments } from '../features/media/attachments';
import { FIELDS } from './select';
import { columnOf, STORAGE, type Versions, type WriteScope } from './storage';
import { restampSeenThrough } from './visible';

const LISTS = byKind((kind) => {
  const fields = [
    ...FIELDS[kind].filter((field) => field !== 'businessId' && field !== 'id'),
    ...(KIND_RULES[kind].searchText ? ['searchText'] : []),
  ];
  const list = (write: (field: string) => SQL): SQL => rendered(fields.map(write));
  return {
    columns: list((field) => sql`${sql.identifier(toSnakeCase(field))}`),
    values: list((field) => sql`given.${sql.identifier(field)}`),
    types: list((field) => sql`${sql.identifier(field)} ${sql.raw(columnOf(kind, field).getSQLType())}`),
  };
});

/** The records travel as one JSON value, so that one prepared statement serves for any number of them. */
function asRows<K extends Kind>(kind: K, versions: Versions<RecordOf<K>>[]): SQL {
  const rows = versions.map(({ after }) => ({ ...after, searchText: KIND_RULES[kind].searchText?.(after!) }));
  return sql`json_to_recordset(${JSON.stringify(rows)}) as given(id uuid, ${LISTS[kind].types})`;
}

/** They are all new, all changed, or all deleted. */
export async function saveRecords<K extends Kind>(
  scope: WriteScope,
  kind: K,
  versions: Versions<RecordOf<K>>[],
): Promise<void> {
  const { db, businessId, stamp } = scope;
  const { table, saved } = STORAGE[kind];
  const { columns, values } = LISTS[kind];

  if (versions[0].before) {
    const these = sql`business_id = ${businessId} and ${table.id} ${isAmong(versions.map(({ before }) => before!.id))}`;
    sendAhead(
      db,
      versions[0].after
        ? sql`update ${table} set (${columns}) = (${values}) from ${asRows(kind, versions)}
            where ${these} and ${table.id} = given.id`
        : sql`update ${table} set deleted_at = ${stamp}, updated_at = ${stamp} where ${these}`,
    );
  } else {
    const inserted = prepared(
      db,
      sql`insert into ${table} (business_id, id, ${columns})
        select ${businessId}, given.id, ${values} from ${asRows(kind, versions)}`,
    ).catch((error: DatabaseError) => {
      throw error.constraint?.endsWith('_pk') ? alreadyExists(kind) : error;
    });
    leaveRunning(db, inserted);
  }

  for (const { before, after } of versions) await saveAttachments(scope, kind, before, after);
  const reassigned = await saved?.(scope, versions);
  if (reassigned) restampSeenThrough(scope, reassigned);
}
