/**
 * A device keeps the hours that it has sent, in case the server goes back to a backup. It then sends them again
 * under their first keys, so those that the backup holds change nothing.
 */
import { v5 as uuidFrom } from 'uuid';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import { shelf } from '@/persistence/keyValue';
import { type Change, operationOf } from '@/stores/outbox';
import type { Instant } from '@contracts/stored';
import { isFinal } from '../api/api';
import type { Parts } from './parts';

const KEPT_DAYS = 35;

interface Saved {
  epoch?: string;
  sent: (Pick<Change, 'id' | 'operation' | 'input'> & { sentAt: Instant })[];
}

export interface SentHours {
  /** The sync epoch in which the server had them all. Each change names it, so that none overtakes lost hours. */
  epoch(): Promise<string | undefined>;
  /** Keeps a delivered change, if it is worked time. */
  keep(change: Change): Promise<void>;
  /** Takes the server's epoch, and resolves with whether that made it send anything again. */
  follow(epoch: string | undefined): Promise<boolean>;
}

export function createSentHours({ api, storage, tabs, member, clock }: Parts): SentHours {
  const saved = shelf<Saved>(storage, 'sentHours', member.businessId);
  // Someone who joined after the backup joins again as a new member, with only their email in common.
  const person = uuidFrom(member.email!, uuidFrom.URL);
  let followed: string | undefined;

  // The server has these hours, so storage that is full or damaged must hold up nothing.
  const read = async (): Promise<Saved> => (await saved.read(person).catch(() => undefined)) ?? { sent: [] };
  const rewrite = (change: (before: Saved) => Saved): Promise<void> =>
    tabs.inTurn('sentHours', async () => saved.write(person, change(await read()))).catch(() => {});

  return {
    epoch: async () => followed ?? (await read()).epoch,

    async keep({ id, operation, input }) {
      if (operationOf({ operation }).permission !== 'time:clock') return;
      const sentAt = clock();
      const oldest = addMs(sentAt, -KEPT_DAYS * DAY_MS);
      await rewrite(({ epoch, sent }) => ({
        epoch: followed ?? epoch,
        sent: [
          ...sent.filter((old) => old.id !== id && old.sentAt > oldest),
          { id, operation, input, sentAt },
        ],
      }));
    },

    async follow(epoch) {
      if (epoch === followed) return false;
      const before = await read();
      const isNew = before.epoch !== epoch;
      const lost = isNew ? before.sent : [];
      for (const change of lost) {
        await api
          .call(operationOf(change).endpoint, change.input, { idempotencyKey: change.id })
          .catch((error: unknown) => isFinal(error) || Promise.reject(error));
      }
      if (isNew) await rewrite(({ sent }) => ({ epoch, sent }));
      followed = epoch;
      return lost.length > 0;
    },
  };
}
