/** Runs every feature's background tasks and schedules. The queue is in PostgreSQL, so processes share it. */
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { Logger, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import { isRefusal } from '@contracts/refusal';
import { prepared } from './db/database';
import { causeOf } from './log';
import { getRecord } from './records/select';
import type { Feature, Services } from './services';

const RESTART_MS = 500;
const SWEEP_MS = 3_000;

/**
 * graphile-worker leaves a dead process's jobs locked for four hours. So each runner holds an advisory lock in its
 * own name, which ends with its connection: a name whose lock can be taken is a dead runner's. The moment's grace
 * is for one that has taken its first job before its lock.
 */
const freeAbandonedJobs = ({ database }: Services): Promise<unknown> =>
  prepared(
    database.db,
    sql`select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
      where locked_at < now() - interval '3 seconds' and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
      having count(*) > 0`,
  );

async function businessIsGone(
  { database: { db } }: Services,
  { businessId }: { businessId?: string },
): Promise<boolean> {
  return businessId !== undefined && !(await getRecord({ db, businessId }, 'businesses', businessId));
}

function taskListOf(features: Feature[], services: Services): TaskList {
  const list: TaskList = {};
  for (const [name, task] of features.flatMap((feature) => Object.entries(feature.tasks?.(services) ?? {}))) {
    list[name] = (payload, job) =>
      task(payload as never, job).catch(async (error: Error) => {
        if (isRefusal(error, 'not_found') && (await businessIsGone(services, payload as object))) return;
        // The error's message is stored with the job.
        throw causeOf(error);
      });
  }
  return list;
}

/** One runner's life. It ends when `stopped` resolves, or when the database fails it. */
async function work(features: Feature[], services: Services, stopped: Promise<unknown>): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let name = '';
  let locking: Promise<unknown> | undefined;
  const cutOff = new Promise((fail) => {
    events.once('pool:listen:error', fail).once('worker:getJob:error', fail);
    events.once('pool:listen:success', ({ client, workerPool }) => {
      name = workerPool.id;
      locking = Promise.resolve()
        .then(() => client.query('select pg_advisory_lock(hashtextextended($1, 0))', [name]))
        .catch(fail);
    });
  });
  const runner = await run({
    pgPool: services.database.pool,
    concurrency: 4,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    taskList: taskListOf(features, services),
    crontab: features.flatMap((feature) => feature.cron ?? []).join('\n'),
    events,
    // With these, a database that is away when a job ends stops the runner. Without them, it ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') services.log.warn(message);
    }),
  });
  if (await Promise.race([runner.promise, stopped, cutOff])) {
    // The lock follows the runner's LISTEN. Stopped before that has failed, it would release its connection twice.
    await locking;
    await runner.stop();
  }
  // Its lock may live on in the pool, so it hands back by itself any job that it could not mark as ended.
  await prepared(services.database.db, sql`select graphile_worker.force_unlock_workers(array[${name}])`);
}

/** Resolves once `stopping` has aborted and the tasks in hand have ended. */
export async function runWorkers(
  features: Feature[],
  services: Services,
  stopping: AbortSignal,
): Promise<void> {
  const stopped = once(stopping, 'abort');

  async function repeat(pauseMs: number, act: () => Promise<unknown>): Promise<void> {
    let failures = 0;
    do {
      try {
        await act();
        failures = 0;
      } catch (error) {
        if (failures++ === 0) services.log.warn(error, 'Background work is interrupted.');
      }
    } while (await sleep(pauseMs, true, { signal: stopping }).catch(() => false));
  }

  const shares = [
    features.filter(({ ownWorkers }) => !ownWorkers),
    ...features.filter(({ ownWorkers }) => ownWorkers).map((feature) => [feature]),
  ];
  await Promise.all([
    repeat(SWEEP_MS, () => freeAbandonedJobs(services)),
    ...shares.map((share) => repeat(RESTART_MS, () => work(share, services, stopped))),
  ]);
}
