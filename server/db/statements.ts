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

interface LaidOut {
  /** Of its text. */
  parts: string[];
  values: unknown[];
}

const places: string[] = [];

/** As `dialect.sqlToQuery`, which tries a dozen classes on each piece, but for the few kinds of piece that we use. */
function layOut(piece: unknown, laid: LaidOut = { parts: [], values: [] }): LaidOut {
  const { parts, values } = laid;
  if (piece instanceof StringChunk) parts.push(...piece.value);
  else if (piece instanceof SQL) for (const next of piece.queryChunks) layOut(next, laid);
  else if (piece instanceof Name) parts.push(dialect.escapeName(piece.value));
  else if (piece instanceof Column || piece instanceof Table) {
    if (!spellings.has(piece)) spellings.set(piece, dialect.sqlToQuery(sql`${piece}`).sql);
    parts.push(spellings.get(piece)!);
  } else if (piece !== undefined) {
    const place = values.push(piece instanceof Param ? piece.value : piece);
    parts.push((places[place] ??= `$${place}`));
  }
  return laid;
}

/** SQL without parameters, laid out once instead of at each query. */
export const rendered = (list: SQL[]): SQL => sql.raw(layOut(sql.join(list, sql`, `)).parts.join(''));

/** PostgreSQL takes an unknown list to be ten long, so for a list of one it would plan again each time. */
export const isAmong = (values: unknown[]): SQL =>
  values.length === 1 ? sql`= ${values[0]}` : sql`= any(${sql.param(values)})`;

/** All that a transaction sends before its next wait leaves in one packet. */
export async function send<Row>({ $client: client }: Db, query: string | pg.QueryConfig): Promise<Row[]> {
  if (client instanceof pg.Client) {
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return (await client.query(query)).rows;
}

/** The statements so far, found part by part: to join and hash a long text at each query is slow. */
interface Known {
  next: Map<string, Known>;
  named?: { name: string; text: string };
}
const known: Known = { next: new Map() };
let count = 0;

/**
 * Runs SQL as a statement that each connection parses once, and plans once if it can. Its text must not vary with
 * the data, so pass a list as one `sql.param`.
 */
export function prepared<Row = unknown>(db: Db, statement: SQL): Promise<Row[]> {
  const { parts, values } = layOut(statement);
  let found = known;
  for (const part of parts)
    found = found.next.get(part) ?? found.next.set(part, { next: new Map() }).get(part)!;
  const { name, text } = (found.named ??= { name: `statement_${count++}`, text: parts.join('') });
  return send(db, { name, text, values, types });
}

/** For SQL whose best plan depends on its values, as a search's does. */
export function plannedAfresh<Row = unknown>(db: Db, statement: SQL): Promise<Row[]> {
  const { parts, values } = layOut(statement);
  return send(db, { text: parts.join(''), values, types });
}
