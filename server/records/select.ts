/** Reads records of any kind. Every read passes through `select`, which confines it to one business. */
import { type SQL, sql } from 'drizzle-orm';
import { conditionsOf, type Operator, type Order, type Query, type Where } from '@/domain/records/query';
import { byKind, type Kind, KINDS, type RecordOf } from '@contracts/kinds';
import { dialect, prepared } from '../db/database';
import { columnOf, type Scope, STORAGE } from './storage';

export const FIELDS = byKind((kind) => Object.keys(KINDS[kind].schema.shape));

/** SQL without parameters, laid out once instead of at each query. */
export const rendered = (parts: SQL[]): SQL => sql.raw(dialect.sqlToQuery(sql.join(parts, sql`, `)).sql);

const SELECTION = byKind((kind) =>
  rendered(FIELDS[kind].map((field) => sql`${columnOf(kind, field)} as ${sql.identifier(field)}`)),
);

const COMPARISONS: Record<Operator, (operand: unknown) => SQL> = {
  is: (operand) => (operand === null ? sql`is null` : sql`= ${operand}`),
  not: (operand) => (operand === null ? sql`is not null` : sql`is distinct from ${sql.param(operand)}`),
  in: (operand) => sql`= any(${sql.param(operand)})`,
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

export interface Selection<K extends Kind> {
  conditions: SQL[];
  order?: Order<K>;
  /** Continues after the row with this value in the order's field, and this id. */
  after?: [value: unknown, id: string];
  limit?: number;
  /** One more column to read. */
  extra?: SQL;
}

export function select<K extends Kind, Extra = unknown>(
  { db, businessId }: Scope,
  kind: K,
  { conditions, order, after, limit, extra }: Selection<K>,
): Promise<(RecordOf<K> & Extra)[]> {
  const { table } = STORAGE[kind];
  const query = sql`select ${SELECTION[kind]}${extra && sql`, ${extra}`} from ${table}
    where ${table.businessId} = ${businessId} and ${allOf(conditions)}`;
  if (order) {
    const column = columnOf(kind, order.by);
    const [beyond, direction] = order.descending ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
    if (after) query.append(sql` and (${column}, ${table.id}) ${beyond} (${after[0]}, ${after[1]})`);
    query.append(sql` order by ${column} ${direction}, ${table.id} ${direction}`);
  }
  if (limit !== undefined) query.append(sql` limit ${limit}`);
  return prepared(db, query);
}

export const findRecords = <K extends Kind>(
  scope: Scope,
  kind: K,
  { where, ...rest }: Query<K>,
): Promise<RecordOf<K>[]> =>
  select(scope, kind, { conditions: [notDeleted(kind), ...toConditions(kind, where)], ...rest });

export async function getRecord<K extends Kind>(
  scope: Scope,
  kind: K,
  id: string,
): Promise<RecordOf<K> | undefined> {
  const [record] = await findRecords(scope, kind, { where: { id } as Where<K> });
  return record;
}
