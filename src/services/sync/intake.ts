/** Takes the server's records into the store and the cache. */
import { savedRecords } from '@/persistence/savedRecords';
import { noRecords, type Progress, withRows } from '@/stores/records';
import type { Membership } from '@contracts/accounts';
import type { Rows } from '@contracts/kinds';
import type { Parts } from './parts';

export interface Intake {
  restore(): Promise<void>;
  take(rows: Rows, progress: Partial<Progress>): Promise<void>;
  /** Drops every record but the member's own and their business. */
  startOver(membership: Membership): Promise<void>;
  clear(): Promise<void>;
}

const rowsOf = ({ member, business }: Membership): Rows => ({ members: [member], businesses: [business] });

export function createIntake(parts: Parts): Intake {
  const { records, closed } = parts;
  const saved = savedRecords(parts.cache, parts.member);
  // A cache that is full or damaged costs only what can be fetched again.
  const doWithout = (): undefined => undefined;

  return {
    async restore() {
      const cached = await saved.read().catch(doWithout);
      const state = cached
        ? { ...withRows(noRecords(), cached.rows), progress: cached.progress }
        : noRecords();
      if (!cached) await saved.clear().catch(doWithout);
      records.setState(withRows(state, rowsOf(parts)));
    },
    async take(rows, progress) {
      if (closed.aborted) return;
      records.setState((state) => ({
        ...withRows(state, rows),
        progress: { ...state.progress, ...progress },
      }));
      await saved.write(records.getState(), rows).catch(doWithout);
    },
    async startOver(membership) {
      records.setState(withRows(noRecords(), rowsOf(membership)));
      await saved.clear().catch(doWithout);
    },
    clear: saved.clear,
  };
}
