/** What the server is handed, and what it hands on to each feature. */
import type { FastifyBaseLogger, FastifyInstance, LogLevel } from 'fastify';
import type { Adapters } from './adapters';
import type { Database } from './db/database';
import type { ChangeFeed } from './records/changeFeed';
import type { Writer } from './records/writer';

export interface AppOptions extends Adapters {
  database: Database;
  /** The address that links carry, without a closing slash. */
  publicUrl: string;
  secret: string;
  trustedProxies: number;
  /** Holds the built web app in `app/`, and the public pages' files in `web/`. */
  buildDir: string;
  logLevel: LogLevel;
}

export interface Services extends AppOptions {
  writer: Writer;
  changes: ChangeFeed;
  log: FastifyBaseLogger;
}

/**
 * Background work. It is tried again when it throws or its process dies, so it must be safe to repeat.
 * The signal aborts when the server is stopping.
 */
export type Task = (payload: never, job: { abortSignal: AbortSignal }) => Promise<void>;

/** One area of the server. */
export interface Feature {
  routes?(app: FastifyInstance, services: Services): void | Promise<void>;
  tasks?(services: Services): Record<string, Task>;
  /** Lines of a graphile-worker crontab, in UTC: `0 * * * * taskName`. */
  cron?: string[];
  /** For tasks that can all be stuck on an outside service at once, and must then hold up no others. */
  ownWorkers?: boolean;
}
