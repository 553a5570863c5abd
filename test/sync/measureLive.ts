/** Measures live updates across two processes of the production build: `tsx test/sync/measureLive.ts`. */
import { subscribe } from 'node:diagnostics_channel';
import { setTimeout as sleep } from 'node:timers/promises';
import { httpApi } from '@/services/api/httpApi';
import { WAIT_SECONDS } from '@contracts/sync';
import { freePort, newSurroundings, spawnServer } from '@dev/surroundings';
import { callersOf } from '../support/callers';
import { scene } from './scene';

const CHANGES = 200;
const IDLE_SECONDS = 4 * WAIT_SECONDS;

async function measureDelay(admin, cleaner, { id }) {
  const delays = [];
  for (let count = 0; count < CHANGES; count++) {
    const title = `Clean ${count}`;
    let stopWatching;
    const shown = new Promise((resolve) => {
      stopWatching = cleaner.shown.subscribe(
        ({ tables }) => tables.jobs.get(id).title === title && resolve(),
      );
    });
    const began = performance.now();
    await Promise.all([admin.change('updateJob', { id, title }), shown]);
    delays.push(Math.round(performance.now() - began));
    stopWatching();
    await sleep(100);
  }
  delays.sort((a, b) => a - b);
  console.log(`Delay over ${CHANGES} changes: median ${delays[CHANGES / 2]} ms, slowest ${delays.at(-1)} ms`);
}

async function main() {
  const sockets = new Set();
  let requests = 0;
  subscribe('http.client.response.finish', ({ request }) => (requests++, sockets.add(request.socket)));
  const bytes = () => [...sockets].reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, 0);

  const { environment, standIns, remove } = await newSurroundings();
  const undo = [remove];
  const run = { after: (step) => undo.unshift(step) };
  try {
    const apis = [];
    for (const PORT of [environment.PORT, await freePort()]) {
      const { url, stop } = await spawnServer({ ...environment, PORT });
      run.after(() => stop());
      apis.push(httpApi(url));
    }
    const { lastCodeFor } = callersOf(environment.PUBLIC_URL, standIns.mailbox);
    const { owner, cleaner, job, deviceOf } = await scene(run, { api: apis[0], lastCodeFor });
    const [office, phone] = [await deviceOf(owner), await deviceOf(cleaner, { api: apis[1] })];
    await measureDelay(office.app.workspace, phone.app.workspace, job);

    office.device.kill();
    await sleep(2_000);
    const before = { requests, bytes: bytes() };
    await sleep(IDLE_SECONDS * 1_000);
    console.log(
      `Idle for ${IDLE_SECONDS} s: ${requests - before.requests} requests, ${bytes() - before.bytes} bytes`,
    );
  } finally {
    for (const step of undo) await step();
  }
}

void main();
