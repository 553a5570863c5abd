import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Feature, Services } from './services';

/** Runs every feature's background tasks and schedules. The queue is in PostgreSQL, so processes share it. */
export function startWorker(features: Feature[], services: Services): Promise<Runner> {
  return run({
    pgPool: services.database.pool,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.assign({}, ...features.map((feature) => feature.tasks?.(services))) as TaskList,
    crontab: features.flatMap((feature) => feature.cron ?? []).join('\n'),
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') services.log.warn(message);
    }),
  });
}
