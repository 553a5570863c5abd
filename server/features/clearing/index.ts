/** Clears away what has expired or been left behind. */
import { and, isNotNull, lt, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { rateLimits } from '../../db/tables';
import type { Feature } from '../../services';
import { endUnusedSessions } from '../accounts/sessions';
import { signInCodes } from '../accounts/tables';
import { removeUploads } from '../media/sweep';
import { places } from '../places/tables';

/** What these have yet to delete must go, however long a service stays away. */
const NEVER_GIVEN_UP = ['eraseEmail', 'eraseTraces', 'purgeBusiness', 'removeUploads'];

/** The queue keeps a task for good after its last try. */
async function clearDeadTasks(db: Db): Promise<void> {
  const dead = sql`select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null`;
  await db.execute(sql`select from graphile_worker.reschedule_jobs(
    array(${dead} and task_identifier = any(${sql.param(NEVER_GIVEN_UP)})), run_at => now(), attempts => 0)`);
  await db.execute(sql`select from graphile_worker.complete_jobs(
    array(${dead} and task_identifier <> all(${sql.param(NEVER_GIVEN_UP)})))`);
}

export const clearingFeature: Feature = {
  cron: ['17 3 * * * clearExpired'],
  tasks: (services) => ({
    removeUploads: (payload) => removeUploads(services, payload),

    async clearExpired() {
      const { db } = services.database;
      const now = services.clock();
      await endUnusedSessions(db, now);
      await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
      await db.delete(rateLimits).where(lt(rateLimits.expire, Date.parse(now)));
      // A deleted place's row stays so that devices hear of it, but its door code need not.
      await db
        .update(places)
        .set({ crewNotes: '' })
        .where(and(isNotNull(places.deletedAt), ne(places.crewNotes, '')));
      await clearDeadTasks(db);
    },
  }),
};
