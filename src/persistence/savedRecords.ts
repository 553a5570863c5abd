/** The cached records, in chunks by the first character of their id, and the cursor that they reach. */
import { Mutex } from 'async-mutex';
import type { Progress, RecordsState } from '@/stores/records';
import type { Kind, RowOf, Rows } from '@contracts/kinds';
import type { Member } from '@contracts/members';
import { type KeyValueStore, shelf } from './keyValue';

export interface SavedRecords {
  read(): Promise<{ rows: Rows; progress: Progress } | undefined>;
  /** Saves the chunks that hold these rows, and then the cursor. */
  write(state: RecordsState, changed: Rows): Promise<void>;
  clear(): Promise<void>;
}

export function savedRecords(cache: KeyValueStore, { businessId, id }: Member): SavedRecords {
  const chunks = shelf<RowOf<Kind>[]>(cache, 'records', businessId, id);
  const marks = shelf<Progress>(cache, 'progress', businessId);
  const turn = new Mutex();
  /** After a failed write the saved cursor must stay behind, or it would claim rows that are missing. */
  let behind = false;

  return {
    async read() {
      const progress = await marks.read(id);
      if (!progress) return undefined;
      const rows: Partial<Record<string, RowOf<Kind>[]>> = {};
      await Promise.all(
        (await chunks.names()).map(async (name) => {
          const chunk = (await chunks.read(name)) ?? [];
          const [kind] = name.split('.');
          rows[kind] = chunk.concat(rows[kind] ?? []);
        }),
      );
      return { rows, progress };
    },

    write: ({ tables, progress }, changed) =>
      turn.runExclusive(async () => {
        if (behind) return;
        behind = true;
        for (const [kind, rows] of Object.entries(changed) as [Kind, RowOf<Kind>[]][]) {
          const touched = new Map(rows.map((row) => [row.id[0], [] as RowOf<Kind>[]]));
          for (const record of tables[kind].values()) touched.get(record.id[0])?.push(record);
          for (const [first, chunk] of touched) await chunks.write(`${kind}.${first}`, chunk);
        }
        await marks.write(id, progress);
        behind = false;
      }),

    clear: () =>
      turn.runExclusive(async () => {
        await marks.remove(id);
        await Promise.all((await chunks.names()).map(chunks.remove));
        behind = false;
      }),
  };
}
