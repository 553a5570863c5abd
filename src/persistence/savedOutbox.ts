/** One key a change, so that saving one never rewrites another. */
import { OPERATIONS } from '@/domain/operations';
import { type Change, inOrder } from '@/stores/outbox';
import type { Member } from '@contracts/members';
import { type KeyValueStore, type Shelf, shelf } from './keyValue';

export const savedOutbox = (
  storage: KeyValueStore,
  { businessId, id }: Pick<Member, 'businessId' | 'id'>,
): Shelf<Change> => shelf(storage, 'outbox', businessId, id);

/** The changes in order. One that cannot be read is left where it is, and costs no other. */
export async function readOutbox(saved: Shelf<Change>): Promise<{ changes: Change[]; unreadable: string[] }> {
  const changes: Change[] = [];
  const unreadable: string[] = [];
  await Promise.all(
    (await saved.names()).map(async (name) => {
      const change = await saved.read(name).catch(() => null);
      if (change && change.operation in OPERATIONS) changes.push(change);
      else if (change !== undefined) unreadable.push(name);
    }),
  );
  return { changes: inOrder(changes), unreadable };
}

/** The files that anyone's changes on this device hold. Rejects if that cannot be known. */
export async function queuedFiles(storage: KeyValueStore): Promise<string[]> {
  const { changes, unreadable } = await readOutbox(shelf(storage, 'outbox'));
  if (unreadable.length > 0) throw new Error('A saved change cannot be read.');
  return changes.flatMap(({ files }) => files);
}
