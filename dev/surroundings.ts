/** Somewhere for the tests and the benchmark to run a server, apart from every other. */
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { scratchDatabase } from './postgres';
import { type StandIns, startStandIns } from './standIns';

export interface Surroundings {
  standIns: StandIns;
  folder: string;
  environment: Record<string, string>;
  remove(): Promise<unknown>;
}

/** From below the range that the system hands out, so that nothing else is given it before its server has started. */
export async function freePort(): Promise<string> {
  const port = randomInt(11_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return String(port);
}

/** The tests run a dozen servers at once, and PostgreSQL allows 100 connections unless told otherwise. */
const FRUGAL = { DATABASE_CONNECTIONS: '7' };

/** A database, a media folder and stand-ins, and the settings that name them. */
export async function newSurroundings(settings: Record<string, string> = FRUGAL): Promise<Surroundings> {
  const database = await scratchDatabase();
  const [standIns, folder] = await Promise.all([startStandIns(), mkdtemp(path.join(tmpdir(), 'crewlark-'))]);
  const port = await freePort();
  return {
    standIns,
    folder,
    environment: {
      ...settings,
      ...standIns.settings,
      DATABASE_URL: database.url,
      PORT: port,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      APP_SECRET: 'only for tests, and long enough for that',
      MEDIA_DIR: path.join(folder, 'media'),
      TRUST_PROXY: '1',
    },
    remove: () => Promise.all([database.drop(), standIns.close(), rm(folder, { recursive: true })]),
  };
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything it has written so far, to either stream. */
  log(): string;
  /** Sends the signal, SIGTERM by default. Resolves to the exit code, or null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server as a process, by default the production build, and resolves once it is healthy. */
export async function spawnServer(
  environment: Record<string, string>,
  command = ['dist/server/main.js'],
  { showsErrors = true } = {},
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${environment.PORT}`;
  const child = spawn(process.execPath, command, {
    env: environment as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // Unlike "exit", this waits for the last of its output.
  const closed = once(child, 'close').then(() => child.exitCode);
  let log = '';
  createInterface(child.stdout).on('line', (line) => {
    log += `${line}\n`;
    if (showsErrors && line.includes('"level":50')) console.error(line);
  });
  createInterface(child.stderr).on('line', (line) => {
    log += `${line}\n`;
    if (showsErrors) console.error(line);
  });
  while (!(await fetch(`${url}/health`).catch(() => false))) {
    if (child.exitCode !== null)
      throw new Error(`${command.join(' ')} did not start. Has "npm run build" been run?\n${log}`);
    await sleep(50);
  }
  return { url, pid: child.pid!, log: () => log, stop: (signal) => (child.kill(signal), closed) };
}
