/**
 * One connection that stays open and asks the database every second whether it is there. A connection that has
 * gone silent looks just like a slow query, and the system takes a quarter of an hour to give it up.
 */
import { EventEmitter } from 'node:events';
import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

export const NOTICE_CHANNEL = 'crewlark';

const BEAT_MS = 1_000;
/** Beats are counted, not timed, so that a process that was itself held up does not blame the database. */
const MOST_MISSED_BEATS = 8;

interface Events {
  /** Notices sent since it was lost have been missed. */
  connected: [];
  lost: [why: Error];
  /** Some process has notified NOTICE_CHANNEL. */
  notice: [payload: string];
}

export interface Lifeline {
  events: EventEmitter<Events>;
  /** For another connection. It breaks when the database falls silent, and at once for as long as that lasts. */
  newSocket(): Socket;
  close(): Promise<void>;
}

/** With PostgreSQL's own code for a failed connection. */
const silence = (): Error => Object.assign(new Error('The database does not answer'), { code: '08006' });

export function openLifeline(url: string): Lifeline {
  const events = new EventEmitter<Events>();
  const closing = new AbortController();
  const others = new Set<Socket>();
  let silent = false;
  let lost = false;

  /** False once it is closing. */
  const nextBeat = (): Promise<boolean> =>
    sleep(BEAT_MS, true, { signal: closing.signal }).catch(() => false);

  async function attend(): Promise<void> {
    const own = new Socket();
    const client = new pg.Client({ connectionString: url, stream: () => own });
    let missed = 0;
    const watch = setInterval(() => {
      if (++missed <= MOST_MISSED_BEATS) return;
      silent = true;
      for (const socket of [own, ...others]) socket.destroy(silence());
    }, BEAT_MS);
    let firstError: Error | undefined;
    client.on('error', (error) => (firstError ??= error));
    client.on('notification', ({ payload }) => events.emit('notice', payload!));

    try {
      await client.connect();
      await client.query(`listen ${NOTICE_CHANNEL}`);
      silent = lost = false;
      events.emit('connected');
      for (missed = 0; await nextBeat(); missed = 0) await client.query('select');
    } catch (error) {
      if (!lost) events.emit('lost', firstError ?? (error as Error));
      lost = true;
    }
    await client.end();
    clearInterval(watch);
  }

  async function keepAttending(): Promise<void> {
    do await attend();
    while (await nextBeat());
  }
  const ended = keepAttending();

  return {
    events,
    newSocket() {
      const socket = new Socket().once('close', () => others.delete(socket));
      others.add(socket);
      // By then the driver has begun to connect it.
      if (silent) process.nextTick(() => socket.destroy(silence()));
      return socket;
    },
    close() {
      closing.abort();
      return ended;
    },
  };
}
