/** One key a change, so that saving one never rewrites another. */
import type { Change } from '@/stores/outbox';
import type { Member } from '@contracts/members';
import { type KeyValueStore, shelf } from './keyValue';

export interface SavedOutbox {
  readAll(): Promise<Change[]>;
  write(change: Change): Promise<void>;
  remove(id: string): Promise<void>;
}

export function savedOutbox(storage: KeyValueStore, { businessId, id }: Member): SavedOutbox {
  const changes = shelf<Change>(storage, 'outbox', businessId, id);
  return {
    async readAll() {
      const found = await Promise.all(
        (await changes.names()).map((name) => changes.read(name).catch(() => undefined)),
      );
      return found.filter((change) => change !== undefined).sort((a, b) => a.order - b.order);
    },
    write: (change) => changes.write(change.id, change),
    remove: changes.remove,
  };
}
