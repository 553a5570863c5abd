/** Takes the server's records into the store and the cache. A cache that is full or damaged is done without. */
import { Mutex } from 'async-mutex';
import { clearRecords, savedRecords } from '@/persistence/savedRecords';
import { noRecords, type Progress, type RecordsState, withRows } from '@/stores/records';
import { withoutOldHistory } from '@/stores/trim';
import type { Membership } from '@contracts/accounts';
import type { Rows } from '@contracts/kinds';
import type { Parts } from './parts';

export interface Intake {
  restore(): Promise<void>;
  /** The store has the rows at once. The cache follows. */
  take(rows: Rows, progress?: Partial<Progress>): void;
  /** Drops every record but the member's own and their business. */
  startOver(membership: Membership): void;
  /** Counts the times that it has. An answer to a question from an earlier round may be another role's. */
  round(): number;
  /** Runs a write that matters more than the cache. If it fails, the cache makes room for a second try. */
  withRoom(write: () => Promise<void>): Promise<void>;
  /** Resolves once the cache has caught up. */
  idle(): Promise<void>;
}

const holdingOnly = ({ member, business }: Membership): RecordsState =>
  withRows(noRecords(), { members: [member], businesses: [business] });

export function createIntake(parts: Parts): Intake {
  const { records, cache, tabs, closed } = parts;
  const saved = savedRecords(cache, parts.member, parts.newId);
  const turn = new Mutex();
  let lastSaved: RecordsState | undefined;
  let round = 0;

  const save = (): Promise<void> =>
    turn
      .runExclusive(async () => {
        if (lastSaved === records.getState()) return;
        await tabs.inTurn('records', async () => {
          lastSaved = records.getState();
          if (!closed.aborted) await saved.write(lastSaved);
        });
      })
      .catch(() => {});

  async function read(): Promise<RecordsState> {
    const { rows = {}, progress } = (await tabs.inTurn('records', saved.read)) ?? {};
    const state = withRows(holdingOnly(parts), rows);
    return withoutOldHistory({ ...state, progress: { ...state.progress, ...progress } }, parts.business);
  }

  return {
    restore: async () => records.setState(await read().catch(() => holdingOnly(parts))),
    take(rows, progress) {
      if (closed.aborted) return;
      records.setState((state) => ({
        ...withRows(state, rows),
        progress: { ...state.progress, ...progress },
      }));
      void save();
    },
    startOver(membership) {
      round += 1;
      records.setState(holdingOnly(membership));
      void save();
    },
    round: () => round,
    withRoom: (write) =>
      write().catch(() =>
        turn
          .runExclusive(async () => {
            lastSaved = undefined;
            await clearRecords(cache);
            await write();
          })
          .finally(() => void save()),
      ),
    idle: () => turn.runExclusive(() => {}),
  };
}
