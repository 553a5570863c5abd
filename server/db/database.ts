/** The connection pool, transactions, and prepared statements for the queries that every request runs. */
import type { SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { type Lifeline, openLifeline } from '../lifeline';
import { toInstant } from './columns';

/** Drizzle on the pool, or on the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export interface Database {
  pool: pg.Pool;
  lifeline: Lifeline;
  db: Db;
  transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Reads that all see the same moment. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const casing = 'snake_case';
export const dialect = new PgDialect({ casing });

/** The last three make PostgreSQL free the locks of a machine that has vanished in a minute, not two hours. */
const SESSION = `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off;
  set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 3; set tcp_user_timeout = 60000`;

/** A write locks its business, so one whose process has frozen or been cut off must not be left standing. */
const BEGIN_WRITE = `begin; set local idle_in_transaction_session_timeout = '15s'`;

export function openDatabase(url: string): Database {
  const lifeline = openLifeline(url);
  const pool = new pg.Pool({
    connectionString: url,
    max: 13,
    stream: lifeline.newSocket,
    // A firewall forgets a connection that stays quiet, and tells neither end.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    // Not as start-up options, which any in the address would replace.
    onConnect: (client) => client.query(SESSION),
  });
  // A broken connection fails the query that uses it, and the pool replaces it. Unheard, it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const sessions = new WeakMap<pg.PoolClient, Db>();

  async function within<T>(begin: string, work: (db: Db) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    if (!sessions.has(client)) sessions.set(client, drizzle({ client, casing }));
    let broken = false;
    try {
      await client.query(begin);
      const result = await work(sessions.get(client)!);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    pool,
    lifeline,
    db: drizzle({ client: pool, casing }),
    transaction: (work) => within(BEGIN_WRITE, work),
    snapshot: (work) => within('begin isolation level repeatable read read only', work),
    close: () => pool.end().then(lifeline.close),
  };
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toInstant);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<string, string>();

/**
 * Runs SQL as a statement that each connection plans once. Its text must not vary with the data, so pass a
 * list as one `sql.param`. Rows come with the API's types.
 */
export async function prepared<Row = unknown>(db: Db, statement: SQL): Promise<Row[]> {
  const { sql: text, params: values } = dialect.sqlToQuery(statement);
  if (!statementNames.has(text)) statementNames.set(text, `crewlark_${statementNames.size}`);
  const { rows } = await db.$client.query({ name: statementNames.get(text), text, values, types });
  return rows;
}
