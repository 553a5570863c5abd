/** Two admins and three cleaners work at once, through every fault we know, against the real server. */
import { hash } from 'node:crypto';
import { httpApi } from '@/services/api/httpApi';
import { watchedApi } from '@/services/api/watchedApi';
import { isRefusal } from '@contracts/refusal';
import { newSurroundings } from '@dev/surroundings';
import { openDatabase } from '@server/db/database';
import { hire, seed as seedBusiness } from '../../fakeApi/seed';
import { callersOf, eventually } from '../../support/callers';
import { samplePhoto } from '../../support/files';
import { startServer } from '../../support/server';
import {
  disagreements,
  inFrontOfPerson,
  notExactlyOnce,
  vanishedFiles,
  vanishedTimes,
  WITNESS,
} from './audit';
import { newPlayer } from './player';

const ROUNDS_BETWEEN_RESTARTS = 15;

export async function openSimulation() {
  const surroundings = await newSurroundings();
  let server = await startServer(surroundings);
  const database = openDatabase(surroundings.environment.DATABASE_URL, 2);
  const query = async (text, values = undefined) => (await database.pool.query(text, values)).rows;
  const { lastCodeFor } = callersOf(server.url, surroundings.standIns.mailbox);
  const photo = await samplePhoto({ width: 16, height: 12 });
  const tally = {};
  await query(WITNESS);

  async function hireTeam() {
    const backend = { api: httpApi(server.url), lastCodeFor };
    const { owner, cleaner } = await seedBusiness(backend);
    const others = [['Sam Okafor', 'admin'], ['Marcus Lee'], ['Priya Nair']];
    return [owner, cleaner, ...(await Promise.all(others.map((who) => hire(backend, owner, ...who))))];
  }

  /** Plays a new business until it has made this many changes. Resolves with all that is then wrong. */
  async function play({ seed, changes }) {
    const crashes = [];
    let restarted = Promise.resolve();
    const world = {
      api: watchedApi(httpApi(server.url), {}, (error) => {
        if (isRefusal(error, 'server_error')) crashes.push('the server answered 500');
      }),
      query,
      photo,
      stormy: true,
      made: new Map(),
      discarded: new Set(),
      turnedAway: new Set(),
      count: (what) => (tally[what] = (tally[what] ?? 0) + 1),
      expire: (token) =>
        query(`update sessions set used_at = now() - interval '31 days' where token_hash = $1`, [
          hash('sha256', token, 'base64'),
        ]),
      async signIn(app, email) {
        await restarted;
        // These people sign in more often in a minute than anyone does in a month.
        await query('delete from rate_limits');
        await app.mailCode(email);
        await app.signIn(email, lastCodeFor(email));
      },
    };
    const team = await hireTeam();
    await query('truncate witnessed');
    const players = team.map((person, index) => newPlayer(person, `${seed} ${index}`, world));

    async function restart() {
      await server.stop();
      server = await startServer(surroundings);
      world.count('server restarts');
    }

    const syncAll = async () => (await Promise.all(players.map(({ sync }) => sync()))).every(Boolean);
    const isDone = ({ app }) => new Set(inFrontOfPerson(app().queue())).size === app().queue().length;

    try {
      for (let round = 1; world.made.size < changes; round++) {
        const turns = players.map(({ takeTurn }) => takeTurn());
        if (round % ROUNDS_BETWEEN_RESTARTS === 0) restarted = restart();
        await Promise.all([...turns, restarted]);
      }
      world.stormy = false;
      players.forEach(({ recover }) => recover());
      await eventually(async () => (await syncAll()) && players.every(isDone), 'the outboxes to drain');
      await eventually(syncAll, 'the last sync');

      const [admin] = team;
      const { faults, applied } = await notExactlyOnce(world, players);
      const more = await Promise.all([
        vanishedTimes(world, admin, applied),
        vanishedFiles(world, admin.business.id, applied),
        ...players.map(disagreements),
      ]);
      return [...crashes, ...faults, ...more.flat()];
    } finally {
      world.stormy = false;
      players.forEach(({ device }) => device.kill());
      await restarted;
    }
  }

  async function close() {
    await Promise.all([server.stop(), database.close()]);
    await surroundings.remove();
  }
  return { play, query, tally, close };
}
