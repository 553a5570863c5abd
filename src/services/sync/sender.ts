/** Sends the outbox in order. What a refusal or an upload holds up waits, and the rest goes on. */
import { type Change, idsIn } from '@/stores/outbox';
import { operationOf } from '@/stores/shown';
import { isFinal } from '../api/api';
import type { Changes } from './changes';
import type { Parts } from './parts';
import { persistentTask } from './persistentTask';

const waitsOn = (change: Change, earlier: Change): boolean =>
  (change.input.id === earlier.input.id && operationOf(change).kind === operationOf(earlier).kind) ||
  idsIn(change.input).some((id) => earlier.creates.includes(id));

export function createSender(
  { api, outbox, vault, closed }: Parts,
  changes: Changes,
  onDelivery: () => void,
): () => Promise<boolean> {
  const uploaded = new Set<string>();
  const unsent = (): Change[] => outbox.getState().changes.filter(({ delivered }) => !delivered);

  const uploadFiles = persistentTask(async () => {
    for (const change of unsent().filter(({ refused }) => !refused)) {
      for (const key of change.files.filter((file) => !uploaded.has(file))) {
        const onProgress = (fraction: number): void =>
          outbox.setState(({ uploads }) => ({ uploads: { ...uploads, [key]: fraction } }));
        try {
          const file = await vault.open(key);
          if (file) await api.upload(key, file, { onProgress, signal: closed });
          uploaded.add(key);
        } catch (error) {
          if (!isFinal(error)) throw error;
          await changes.noteRefusal(change, error.problem);
        } finally {
          outbox.setState(({ uploads: { [key]: _finished, ...uploads } }) => ({ uploads }));
        }
        void sendChanges();
      }
    }
  }, closed);

  async function deliver(change: Change): Promise<boolean> {
    try {
      await api.call(operationOf(change).endpoint, change.input, {
        idempotencyKey: change.id,
        signal: closed,
      });
    } catch (error) {
      if (!isFinal(error)) throw error;
      if (!error.problem.kept) {
        await changes.noteRefusal(change, error.problem);
        return false;
      }
    }
    changes.noteDelivery(change);
    onDelivery();
    return true;
  }

  const sendChanges = persistentTask(async () => {
    const held: Change[] = [];
    let failure: unknown;
    for (const change of unsent()) {
      const { clock } = operationOf(change);
      const blocked =
        failure ||
        change.files.some((key) => !uploaded.has(key)) ||
        held.some((earlier) => waitsOn(change, earlier));
      try {
        if (change.refused || (blocked && !clock) || !(await deliver(change))) held.push(change);
      } catch (error) {
        if (clock) throw error;
        failure = error;
      }
    }
    if (failure) throw failure;
  }, closed);

  return () => {
    void uploadFiles();
    return sendChanges();
  };
}
