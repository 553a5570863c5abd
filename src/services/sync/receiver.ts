/** Brings the server's changes in, and waits for more while the app is in front. */
import { accountEndpoints, type Membership } from '@contracts/accounts';
import { isRefusal } from '@contracts/refusal';
import { syncEndpoints, WAIT_SECONDS } from '@contracts/sync';
import type { Changes } from './changes';
import type { Intake } from './intake';
import type { Parts } from './parts';
import { persistentTask } from './persistentTask';

const PAGE_TIMEOUT_MS = 60_000;
const WAIT_TIMEOUT_MS = (WAIT_SECONDS + 10) * 1_000;

export function createReceiver(
  { api, records, outbox, connection, clock, closed }: Parts,
  intake: Intake,
  changes: Changes,
): () => Promise<boolean> {
  const cursor = (): string | undefined => records.getState().progress.cursor;

  async function takePage(): Promise<boolean> {
    try {
      const { rows, more, ...progress } = await api.call(
        syncEndpoints.pull,
        { cursor: cursor() },
        { timeoutMs: PAGE_TIMEOUT_MS, signal: closed },
      );
      await intake.take(rows, { ...progress, syncedAt: clock() });
      return more;
    } catch (error) {
      if (!isRefusal(error, 'stale_cursor')) throw error;
      await intake.startOver((await api.call(accountEndpoints.me, {})) as Membership);
      return true;
    }
  }

  const pull = persistentTask(async () => {
    const delivered = outbox.getState().changes.filter((change) => change.delivered);
    while (await takePage());
    await changes.remove(delivered);
    void listen();
  }, closed);

  const listen = persistentTask(async () => {
    for (let at = cursor(); at && connection.getState().inFront; at = cursor()) {
      const { changed } = await api
        .call(syncEndpoints.wait, { cursor: at }, { timeoutMs: WAIT_TIMEOUT_MS, signal: closed })
        .catch((error: unknown) =>
          isRefusal(error, 'stale_cursor') ? { changed: true } : Promise.reject(error),
        );
      if (!changed) await intake.take({}, { syncedAt: clock() });
      else if (!(await pull())) return;
    }
  }, closed);

  return pull;
}
