/** The connection pool. */
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { type Lifeline, openLifeline } from '../lifeline';
import { casing } from './statements';
import { within } from './transaction';

export { prepared } from './statements';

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

/** The last three make PostgreSQL free the locks of a machine that has vanished in a minute, not two hours. */
const SESSION = `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off;
  set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 3; set tcp_user_timeout = 60000`;

/** A write locks its business, so one whose process has frozen or been cut off must not be left standing. */
const BEGIN_WRITE = `begin; set local idle_in_transaction_session_timeout = '15s'`;

/** One of the connections is the lifeline's. */
export function openDatabase(url: string, connections: number): Database {
  const lifeline = openLifeline(url);
  const pool = new pg.Pool({
    connectionString: url,
    max: connections - 1,
    pipeline: true,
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

  return {
    pool,
    lifeline,
    db: drizzle({ client: pool, casing }),
    transaction: (work) => within(pool, BEGIN_WRITE, work),
    snapshot: (work) => within(pool, 'begin isolation level repeatable read read only', work),
    close: () => pool.end().then(lifeline.close),
  };
}
