/** A transaction's statements follow one another down the wire, and it waits only for those whose rows it needs. */
import type { SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Db } from './database';
import { casing, prepared, send } from './statements';

const sessions = new WeakMap<pg.PoolClient, Db>();
const unanswered = new WeakMap<Db, Promise<unknown>[]>();

/** Inside a transaction, goes on without a statement's answer. If it fails, the transaction fails with its error. */
export function leaveRunning(db: Db, answer: Promise<unknown>): void {
  answer.catch(() => {});
  unanswered.get(db)!.push(answer);
}

/** For a statement whose rows are not needed. Later ones see what it has done. */
export const sendAhead = (db: Db, statement: SQL): void => leaveRunning(db, prepared(db, statement));

export const allAnswered = (db: Db): Promise<unknown> => Promise.all(unanswered.get(db)!);

export async function within<T>(pool: pg.Pool, begin: string, work: (db: Db) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  if (!sessions.has(client)) sessions.set(client, drizzle({ client, casing }));
  const db = sessions.get(client)!;
  unanswered.set(db, []);
  let broken = false;
  try {
    leaveRunning(db, send(db, begin));
    const result = await work(db);
    // After a statement that has failed, PostgreSQL takes this for a rollback.
    leaveRunning(db, send(db, 'commit'));
    await allAnswered(db);
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    // All that follows a failed statement fails too, so the first error is the one that says why.
    await allAnswered(db);
    throw error;
  } finally {
    client.release(broken);
  }
}
