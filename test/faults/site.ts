/** Each fault test has surroundings of its own to break, and starts the production build in them. */
import { test as base, expect } from '@playwright/test';
import pg from 'pg';
import { newSurroundings, spawnServer } from '@dev/surroundings';
import { callersOf, eventually } from '../support/callers';
import { startBucket } from './bucket';
import { relayTo } from './relay';

export { expect };

async function newSite(undo) {
  const { environment, standIns, remove } = await newSurroundings();
  undo.unshift(remove);

  async function connect() {
    const client = new pg.Client({ connectionString: environment.DATABASE_URL, application_name: 'test' });
    await client.connect();
    undo.unshift(() => client.end());
    return async (text, values) => (await client.query(text, values)).rows;
  }
  const query = await connect();
  const until = (select, values) => eventually(async () => (await query(select, values)).length > 0, select);

  async function closedAfterwards(starting) {
    const started = await starting;
    undo.unshift(started.close);
    return started;
  }

  return {
    environment,
    standIns,
    query,
    /** Waits for a query to find a row. */
    until,
    relayTo: (address) => closedAfterwards(relayTo(address)),
    bucket: () => closedAfterwards(startBucket()),

    async start(settings = {}) {
      const server = await spawnServer({ ...environment, ...settings }, undefined, { showsErrors: false });
      undo.unshift(() => server.stop('SIGKILL'));
      return { ...server, ...callersOf(server.url, standIns.mailbox), standIns };
    },

    /** Makes whatever writes to a table stand still in the middle of its transaction. */
    async holdUp(table) {
      const holder = await connect();
      await holder(`begin; lock table ${table} in share mode`);
      const waiting = `select from pg_locks join pg_database on database = pg_database.oid
        where datname = current_database() and relation = $1::regclass and not granted`;
      return {
        reached: () => until(waiting, [table]),
        release: () => holder('rollback'),
      };
    },

    addTask: (name) => query('select graphile_worker.add_job($1)', [name]),
    tasksDone: () =>
      until(`select from graphile_worker.jobs
        where locked_at is not null or (run_at <= now() and attempts < max_attempts) having count(*) = 0`),
  };
}

export const test = base.extend({
  async newSite({ browserName: _ }, provide) {
    const undo = [];
    await provide(() => newSite(undo));
    for (const step of undo) await step();
  },
  site: async ({ newSite }, provide) => provide(await newSite()),
});

/** A device that has caught up and now waits to hear of a change. `answer` is a promise. */
export async function waitForChange(person) {
  let page = { more: true };
  while (page.more) page = await person.get(page.cursor ? `/sync?cursor=${page.cursor}` : '/sync');
  const answer = person.get(`/sync/wait?cursor=${page.cursor}`);
  // By the time that a later request has been answered, the wait has reached the server.
  await person.get('/sync');
  return { answer };
}

export async function expectUnavailable(answering, words) {
  const { status, body } = await answering;
  expect({ status, ...body }).toEqual({
    status: 503,
    code: 'unavailable',
    message: expect.stringContaining(words),
  });
}
