import path from 'node:path';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type { Database } from './database';
import { ADD_EXTENSIONS, PLAN_FOR_THE_LARGEST } from './planning';

/** Drizzle's migrator takes no lock, so processes that start together queue on one of ours. */
export async function migrate({ pool, db }: Database): Promise<void> {
  const holder = await pool.connect();
  try {
    await holder.query(`select pg_advisory_lock(hashtext('crewlark migrations'))`);
    await holder.query(ADD_EXTENSIONS);
    await applyMigrations(db, { migrationsFolder: path.join(__dirname, 'migrations') });
    await holder.query(PLAN_FOR_THE_LARGEST);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  } finally {
    // Ending the connection frees its lock.
    holder.release(true);
  }
}
