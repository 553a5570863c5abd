/** Runs SQL for the queries that every request makes. Rows come with the API's types. */
import { Column, Name, Param, SQL, sql, StringChunk, Table } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { toInstant } from './columns';
import type { Db } from './database';

export const casing = 'snake_case';
const dialect = new PgDialect({ casing });

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toInstant);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const spellings = new WeakMap<Table | Column, string>();

/** As `dialect.sqlToQuery`, which tries a dozen classes on each piece, but for the few kinds of piece that we use. */
function layOut(piece: unknown, values: unknown[]): string {
  if (piece instanceof StringChunk) return piece.value.join('');
  if (piece instanceof SQL)
    return piece.queryChunks.reduce<string>((text, next) => text + layOut(next, values), '');
  if (piece instanceof Name) return dialect.escapeName(piece.value);
  if (piece instanceof Column || piece instanceof Table) {
    if (!spellings.has(piece)) spellings.set(piece, dialect.sqlToQuery(sql`${piece}`).sql);
    return spellings.get(piece)!;
  }
  return piece === undefined ? '' : `$${values.push(piece instanceof Param ? piece.value : piece)}`;
}

/** SQL without parameters, laid out once instead of at each query. */
export const rendered = (parts: SQL[]): SQL => sql.raw(layOut(sql.join(parts, sql`, `), []));

/** PostgreSQL takes an unknown list to be ten long, so for a list of one it would plan again each time. */
export const isAmong = (values: unknown[]): SQL =>
  values.length === 1 ? sql`= ${values[0]}` : sql`= any(${sql.param(values)})`;

/** All that a transaction sends before its next wait leaves in one packet. Sending is a quarter of a server's work. */
export async function send<Row>({ $client: client }: Db, query: pg.QueryConfig): Promise<Row[]> {
  if (client instanceof pg.Client) {
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return (await client.query(query)).rows;
}

const names = new Map<string, string>();

/**
 * Runs SQL as a statement that each connection parses once, and plans once if it can. Its text must not vary with
 * the data, so pass a list as one `sql.param`.
 */
export function prepared<Row = unknown>(db: Db, statement: SQL): Promise<Row[]> {
  const values: unknown[] = [];
  const text = layOut(statement, values);
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  return send(db, { name: names.get(text), text, values, types });
}

/** For SQL whose best plan depends on its values, as a search's does. */
export function plannedAfresh<Row = unknown>(db: Db, statement: SQL): Promise<Row[]> {
  const values: unknown[] = [];
  return send(db, { text: layOut(statement, values), values, types });
}
