/** Brings the server's changes in. Whether that works is what the app calls being online. */
import { accountEndpoints } from '@contracts/accounts';
import { isRefusal } from '@contracts/refusal';
import { syncEndpoints } from '@contracts/sync';
import { Unreachable } from '../api/api';
import type { Changes } from './changes';
import type { Intake } from './intake';
import type { Parts } from './parts';
import { persistentTask, type Task } from './persistentTask';

const PAGE_TIMEOUT_MS = 60_000;

export function createReceiver(parts: Parts, intake: Intake, changes: Changes): Task {
  const { api, records, outbox, connection, clock, closed } = parts;

  async function takePage(): Promise<boolean> {
    try {
      const { rows, more, epoch, ...progress } = await api.call(
        syncEndpoints.pull,
        { cursor: records.getState().progress.cursor },
        { timeoutMs: PAGE_TIMEOUT_MS, signal: closed },
      );
      intake.take(rows, more ? progress : { ...progress, syncedAt: clock() });
      return (await changes.sentHours.follow(epoch)) || more;
    } catch (error) {
      // The role has changed, the server has been restored, the cursor is damaged, or the business is gone.
      if (!(['stale_cursor', 'invalid', 'forbidden'] as const).some((code) => isRefusal(error, code)))
        throw error;
      const { member, business } = await api.call(accountEndpoints.me, {});
      if (member?.id !== parts.member.id) parts.onIdentity({ member, business });
      if (member?.id !== parts.member.id || !records.getState().progress.cursor) throw error;
      intake.startOver({ member, business: business! });
      return true;
    }
  }

  return persistentTask(async () => {
    const delivered = outbox.getState().changes.filter((change) => change.delivered);
    try {
      while (await takePage());
    } catch (error) {
      const reached = !(error instanceof Unreachable);
      if (!closed.aborted) connection.setState({ online: reached, ailing: reached });
      throw error;
    }
    connection.setState({ online: true, ailing: false });
    if (delivered.length > 0) {
      // The cache first, or a restart with no network would show neither the change nor its result.
      await intake.idle();
      await changes.remove(delivered.map(({ id }) => id));
    }
  }, closed);
}
