/** Tells every process that a business has changed. It is only a hint: devices also ask again by themselves. */
import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { type Database, prepared } from '../db/database';
import { NOTICE_CHANNEL } from '../lifeline';
import type { Audience } from './audience';

export interface ChangeFeed {
  /** Call it after the commit. Inside a transaction, NOTIFY makes all businesses' commits queue. */
  announce(businessId: string, audience?: Audience): void;
  /** Tells of each change to the business, until the function that it gives is called. */
  watch(businessId: string, hear: (audience: Audience) => void): () => void;
  /** How many milliseconds ago it last heard of the business, or may have missed doing so. */
  quietFor(businessId: string): number;
  /** Ends every wait. */
  close(): void;
}

export function openChangeFeed({ lifeline, db }: Database, log: FastifyBaseLogger): ChangeFeed {
  const waiting = new EventEmitter().setMaxListeners(0);
  const wakeAll = (): void =>
    waiting.eventNames().forEach((businessId) => waiting.emit(businessId, 'everyone'));
  const warn = ({ message, code }: NodeJS.ErrnoException): void =>
    log.warn(`The database cannot be reached: ${message || code}`);
  const heardAt = new Map<string, number>();
  let connectedAt = 0;
  let closed = false;

  lifeline.events
    .on('notice', (notice) => {
      const [businessId, ...named] = notice.split(',');
      heardAt.set(businessId, performance.now());
      waiting.emit(businessId, named[0] === 'everyone' ? 'everyone' : named);
    })
    .on('connected', () => {
      heardAt.clear();
      connectedAt = performance.now();
      wakeAll();
    })
    .on('lost', warn);

  return {
    announce: (businessId, audience = 'everyone') =>
      void prepared(db, sql`select pg_notify(${NOTICE_CHANNEL}, ${[businessId, audience].join()})`).catch(
        warn,
      ),
    watch(businessId, hear) {
      if (closed) hear('everyone');
      waiting.on(businessId, hear);
      return () => waiting.off(businessId, hear);
    },
    quietFor: (businessId) => performance.now() - (heardAt.get(businessId) ?? connectedAt),
    close() {
      closed = true;
      wakeAll();
    },
  };
}
