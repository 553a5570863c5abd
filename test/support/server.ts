/** The real server inside the test's process, on a database of its own. */
import { after, afterEach, before } from 'node:test';
import { newSurroundings } from '@dev/surroundings';
import { createApp } from '@server/app';
import { migrate } from '@server/db/migrate';
import { optionsFrom } from '@server/options';
import { readSettings } from '@server/settings';
import { callersOf, eventually } from './callers';

/** One server process's worth. Several can share their surroundings, each with a PORT of its own. */
export async function startServer({ environment, folder }, options = {}) {
  const settings = readSettings(environment);
  const usual = optionsFrom(settings, folder);
  const { database } = usual;
  await migrate(database);
  const app = await createApp({ ...usual, logLevel: 'error', ...options });
  const url = await app.listen({ port: settings.PORT, host: settings.HOST });
  return { url, database, stop: () => app.close().then(database.close) };
}

/** Call it at the top of a test file. The server runs from before the first test until after the last. */
export function serverForTests(options = {}) {
  const server = {};
  let surroundings, running, frozenAt;

  before(async () => {
    surroundings = await newSurroundings();
    running = await startServer(surroundings, {
      clock: () => frozenAt ?? new Date().toISOString(),
      ...options,
    });
    const query = async (text, values) => (await running.database.pool.query(text, values)).rows;
    const tasksDone = () =>
      eventually(
        async () => (await query('select from graphile_worker.jobs where run_at <= now()')).length === 0,
        'background tasks',
      );
    Object.assign(server, callersOf(running.url, surroundings.standIns.mailbox), {
      surroundings,
      standIns: surroundings.standIns,
      query,
      tasksDone,
      /** Stops the server's clock at an instant, until the test ends. Sessions end after 30 days unused. */
      setTime: (instant) => (frozenAt = new Date(instant).toISOString()),
      runTask: (name, payload = {}) =>
        query('select graphile_worker.add_job($1, $2)', [name, payload]).then(tasksDone),
    });
  });
  afterEach(() => (frozenAt = undefined));
  after(async () => {
    await running?.stop();
    await surroundings?.remove();
  });
  return server;
}
