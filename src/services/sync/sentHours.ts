/**
 * A device keeps the hours that it has sent, in case the server goes back to a backup. It then sends them again
 * under their first keys, so those that the backup holds change nothing.
 */
import { addMs, DAY_MS } from '@/domain/calendar/days';
import { shelf } from '@/persistence/keyValue';
import { type Change, operationOf } from '@/stores/outbox';
import type { Instant } from '@contracts/stored';
import { isFinal } from '../api/api';
import type { Parts } from './parts';

const KEPT_DAYS = 35;

interface Saved {
  /** The sync epoch in which the server was known to have them all. */
  epoch?: string;
  sent: (Pick<Change, 'id' | 'operation' | 'input'> & { sentAt: Instant })[];
}

export interface SentHours {
  /** Sends worked time and keeps a copy. After a restore it rejects with `stale_cursor`, so that lost hours go first. */
  send(change: Change): Promise<void>;
  /** Takes the server's epoch, and resolves with whether that made it send anything again. */
  follow(epoch: string | undefined): Promise<boolean>;
}

export const isWorkedTime = (change: Change): boolean => operationOf(change).permission === 'time:clock';

export function createSentHours({ api, storage, tabs, member, clock }: Parts): SentHours {
  // By email, since someone who joined after the backup joins again as a new member.
  const saved = shelf<Saved>(storage, 'sentHours', member.businessId);
  const name = member.email!;
  let followed: string | undefined;

  // The server has these hours, so storage that is full or damaged must hold up nothing.
  const read = async (): Promise<Saved> => (await saved.read(name).catch(() => undefined)) ?? { sent: [] };
  const rewrite = (change: (before: Saved) => Saved): Promise<void> =>
    tabs.inTurn('sentHours', async () => saved.write(name, change(await read()))).catch(() => {});

  function keep({ id, operation, input }: Change, epoch: string | undefined): Promise<void> {
    const sentAt = clock();
    const oldest = addMs(sentAt, -KEPT_DAYS * DAY_MS);
    return rewrite(({ sent }) => ({
      epoch: epoch ?? followed,
      sent: [...sent.filter((old) => old.id !== id && old.sentAt > oldest), { id, operation, input, sentAt }],
    }));
  }

  return {
    async send(change) {
      const epoch = followed ?? (await read()).epoch;
      try {
        await api.call(operationOf(change).endpoint, change.input, { idempotencyKey: change.id, epoch });
      } catch (error) {
        if (isFinal(error) && error.problem.kept) await keep(change, epoch);
        throw error;
      }
      await keep(change, epoch);
    },

    async follow(epoch) {
      if (epoch === followed) return false;
      const before = await read();
      const lost = before.epoch === epoch ? [] : before.sent;
      for (const change of lost) {
        await api
          .call(operationOf(change).endpoint, change.input, { idempotencyKey: change.id })
          .catch((error: unknown) => isFinal(error) || Promise.reject(error));
      }
      if (lost.length > 0) await rewrite(({ sent }) => ({ epoch, sent }));
      followed = epoch;
      return lost.length > 0;
    },
  };
}
