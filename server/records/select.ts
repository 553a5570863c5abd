/** Reads records of any kind. Every read passes through `select`, which confines it to one business. */
import { type SQL, sql } from 'drizzle-orm';
import {
  type Condition,
  conditionsOf,
  type Operator,
  type Order,
  type Query,
  type Where,
} from '@/domain/records/query';
import { byKind, type Kind, KINDS, type RecordOf } from '@contracts/kinds';
import { isAmong, plannedAfresh, prepared, rendered } from '../db/statements';
import { columnOf, type Scope, STORAGE } from './storage';

export const FIELDS = byKind((kind) => Object.keys(KINDS[kind].schema.shape));

const SELECTION = byKind((kind) =>
  rendered(
    FIELDS[kind].map((field) => {
      const column = columnOf(kind, field);
      // The driver reads an array a letter at a time, and JSON natively.
      return sql`${column.dataType === 'array' ? sql`to_json(${column})` : column} as ${sql.identifier(field)}`;
    }),
  ),
);

/** A whole record as one column, or null where a join found none. The driver is slow to set up each column. */
export const AS_JSON = byKind((kind) => {
  const pairs = FIELDS[kind].map((field) => {
    const column = columnOf(kind, field);
    const isInstant = column.getSQLType().startsWith('timestamp');
    return sql`'${sql.raw(field)}', ${isInstant ? sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column}`;
  });
  return rendered([
    sql`case when ${columnOf(kind, 'id')} is not null then json_build_object(${rendered(pairs)}) end`,
  ]);
});

const COMPARISONS: Record<Operator, (operand: unknown) => SQL> = {
  is: (operand) => (operand === null ? sql`is null` : sql`= ${operand}`),
  not: (operand) => (operand === null ? sql`is not null` : sql`is distinct from ${sql.param(operand)}`),
  in: (operand) => isAmong(operand as unknown[]),
  has: (operand) => sql`@> ${sql.param([operand])}`,
  gt: (operand) => sql`> ${operand}`,
  gte: (operand) => sql`>= ${operand}`,
  lt: (operand) => sql`< ${operand}`,
  lte: (operand) => sql`<= ${operand}`,
};

export const toConditions = <K extends Kind>(kind: K, where: Where<K>): SQL[] =>
  conditionsOf(where).map(
    ({ field, operator, operand }) => sql`${columnOf(kind, field)} ${COMPARISONS[operator](operand)}`,
  );

export const allOf = (conditions: SQL[]): SQL => sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
export const anyOf = (conditions: SQL[]): SQL => sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;

export const notDeleted = (kind: Kind): SQL => sql`${STORAGE[kind].table.deletedAt} is null`;

const containing = (term: string): string => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

export interface Selection<K extends Kind> {
  conditions: SQL[];
  order?: Order<K>;
  /** Continues after the row with this value in the order's field, and this id. */
  after?: [value: unknown, id: string];
  limit?: number;
  /** Words that the record's search text must all hold. */
  terms?: string[];
  /** One more column to read. */
  extra?: SQL;
  /** It usually finds a row or two, which are then read as JSON. For a page, columns cost less. */
  few?: boolean;
}

export async function select<K extends Kind, Extra = unknown>(
  { db, businessId }: Scope,
  kind: K,
  { conditions, order, after, limit, terms = [], extra, few }: Selection<K>,
): Promise<(RecordOf<K> & Extra)[]> {
  const { table } = STORAGE[kind];
  const query = sql`select ${few ? sql`${AS_JSON[kind]} as record` : SELECTION[kind]}${extra && sql`, ${extra}`} from ${table}
    where ${table.businessId} = ${businessId} and ${allOf(conditions)}`;
  for (const term of terms) query.append(sql` and ${columnOf(kind, 'searchText')} like ${containing(term)}`);
  if (order) {
    const column = columnOf(kind, order.by);
    const [beyond, direction] = order.descending ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
    if (after) query.append(sql` and (${column}, ${table.id}) ${beyond} (${after[0]}, ${after[1]})`);
    query.append(sql` order by ${column} ${direction}, ${table.id} ${direction}`);
  }
  if (limit !== undefined) query.append(sql` limit ${limit}`);
  const rows = await (terms.length > 0 ? plannedAfresh : prepared)<RecordOf<K> & Extra & { record: object }>(
    db,
    query,
  );
  return few
    ? rows.map(({ record, ...others }) => Object.assign(record, others) as RecordOf<K> & Extra)
    : rows;
}

const FEW = 10;

const namesFewIds = ({ field, operator, operand }: Condition): boolean =>
  /^id$|Id$/.test(field) &&
  (operator === 'in' ? (operand as string[]).length <= FEW : operator === 'is' && operand !== null);

export async function findRecords<K extends Kind>(
  scope: Scope,
  kind: K,
  { where, ...rest }: Query<K>,
): Promise<RecordOf<K>[]> {
  if (Object.values(where).some((test) => test?.in?.length === 0)) return [];
  return select(scope, kind, {
    conditions: [notDeleted(kind), ...toConditions(kind, where)],
    few: rest.limit === 1 || conditionsOf(where).some(namesFewIds),
    ...rest,
  });
}

export async function getRecord<K extends Kind>(
  scope: Scope,
  kind: K,
  id: string,
): Promise<RecordOf<K> | undefined> {
  const [record] = await findRecords(scope, kind, { where: { id } as Where<K> });
  return record;
}
