/** Tells every process that a business has changed. It is only a hint: devices also ask again by themselves. */
import { EventEmitter, once } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { type Database, prepared } from '../db/database';
import { NOTICE_CHANNEL } from '../lifeline';

export interface ChangeFeed {
  /** Call it after the commit. Inside a transaction, NOTIFY makes all businesses' commits queue. */
  announce(businessId: string): void;
  /** True at the business's next change; false if `signal` aborts first. */
  next(businessId: string, signal: AbortSignal): Promise<boolean>;
  /** Ends every wait. */
  close(): void;
}

export function openChangeFeed({ lifeline, db }: Database, log: FastifyBaseLogger): ChangeFeed {
  const waiting = new EventEmitter().setMaxListeners(0);
  const wakeAll = (): void =>
    waiting
      .eventNames()
      .filter((name) => name !== 'error')
      .forEach((businessId) => waiting.emit(businessId));
  const warn = ({ message, code }: NodeJS.ErrnoException): void =>
    log.warn(`The database cannot be reached: ${message || code}`);
  let closed = false;

  lifeline.events
    .on('notice', (businessId) => waiting.emit(businessId))
    .on('connected', wakeAll)
    .on('lost', warn);

  return {
    announce: (businessId) =>
      void prepared(db, sql`select pg_notify(${NOTICE_CHANNEL}, ${businessId})`).catch(warn),
    next: async (businessId, signal) =>
      !closed &&
      once(waiting, businessId, { signal }).then(
        () => true,
        () => false,
      ),
    close() {
      closed = true;
      wakeAll();
    },
  };
}
