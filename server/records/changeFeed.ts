/** Tells every process that a business has changed. It is only a hint: devices also ask again by themselves. */
import { EventEmitter, once } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { type Database, prepared } from '../db/database';

const CHANNEL = 'business_changed';
const RECONNECT_MS = 1_000;

export interface ChangeFeed {
  /** Call it after the commit. Inside a transaction, NOTIFY makes all businesses' commits queue. */
  announce(businessId: string): void;
  /** True at the business's next change; false if `signal` aborts first. */
  next(businessId: string, signal: AbortSignal): Promise<boolean>;
  close(): Promise<void>;
}

export async function openChangeFeed({ url, db }: Database, log: FastifyBaseLogger): Promise<ChangeFeed> {
  const waiting = new EventEmitter().setMaxListeners(0);
  const wakeAll = (): void =>
    waiting
      .eventNames()
      .filter((name) => name !== 'error')
      .forEach((businessId) => waiting.emit(businessId));
  const warn = (error: Error): void => log.warn(`Live updates are interrupted: ${error.message}`);
  let listener: pg.Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    listener = new pg.Client({ connectionString: url, keepAlive: true });
    listener.on('notification', ({ payload }) => waiting.emit(payload!));
    listener.on('error', warn);
    listener.once('end', () => {
      if (!closed) retry = setTimeout(() => listen().then(wakeAll, warn), RECONNECT_MS);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }
  await listen();

  return {
    announce: (businessId) => void prepared(db, sql`select pg_notify(${CHANNEL}, ${businessId})`).catch(warn),
    next: async (businessId, signal) =>
      !closed &&
      once(waiting, businessId, { signal }).then(
        () => true,
        () => false,
      ),
    async close() {
      closed = true;
      clearTimeout(retry);
      wakeAll();
      await listener.end();
    },
  };
}
