/** While the app is in front, keeps one request open that the server answers when something changes. */
import { syncEndpoints, WAIT_SECONDS } from '@contracts/sync';
import { Unreachable } from '../api/api';
import type { Intake } from './intake';
import type { Parts } from './parts';
import { persistentTask, type Task } from './persistentTask';

const WAIT_TIMEOUT_MS = (WAIT_SECONDS + 10) * 1_000;

export function keepListening(
  { api, records, outbox, connection, clock, closed }: Parts,
  intake: Intake,
  receive: Task,
): void {
  let listening: AbortController | undefined;

  function listenUntil(signal: AbortSignal): void {
    const listen = persistentTask(async () => {
      const cursor = records.getState().progress.cursor!;
      const { changed } = await api
        .call(syncEndpoints.wait, { cursor }, { timeoutMs: WAIT_TIMEOUT_MS, signal })
        .catch((error: unknown) => {
          // Where a proxy cuts long requests, this becomes a slow poll.
          if (!signal.aborted) void receive();
          throw error;
        });
      if (!changed) intake.take({}, { syncedAt: clock() });
      else if (!(await receive())) throw new Unreachable();
      void listen();
    }, signal);
    void listen();
  }

  // It begins afresh after each break, since a request from before one may be dead without knowing it.
  function review(): void {
    const { online, ailing, inFront } = connection.getState();
    // Sending ends with a sync. Without this, a long queue would set one off with each of its changes.
    const sending = outbox.getState().changes.some(({ delivered }) => delivered);
    if (!online || ailing || !inFront || sending || closed.aborted || !records.getState().progress.days) {
      listening?.abort();
      listening = undefined;
    } else if (!listening) {
      listening = new AbortController();
      listenUntil(listening.signal);
    }
  }
  records.subscribe(review);
  outbox.subscribe(review);
  closed.addEventListener('abort', connection.subscribe(review));
  closed.addEventListener('abort', review);
}
