/** What the server has confirmed. Screens read `shown`, which adds the unsent changes. */
import equal from 'fast-deep-equal';
import type { DayRange } from '@/domain/calendar/days';
import { emptyTables, type Tables } from '@/domain/records/memory';
import type { Kind, RowOf, Rows } from '@contracts/kinds';
import { type BaseRecord, type Instant, isTombstone } from '@contracts/stored';

export interface Progress {
  cursor?: string;
  /** The dates whose jobs and hours are held whole. Missing until the first sync has finished. */
  days?: DayRange;
  syncedAt?: Instant;
  /** Lists fetched beyond the working set, with where each continues: null once it is whole. */
  lists: Record<string, string | null>;
}

export interface RecordsState {
  tables: Tables;
  /** When each record that is gone went, so that a slow answer cannot bring it back. */
  gone: ReadonlyMap<string, Instant>;
  progress: Progress;
}

export const noRecords = (): RecordsState => ({
  tables: emptyTables(),
  gone: new Map(),
  progress: { lists: {} },
});

/** Of two versions of a record it keeps the later, deletions included. */
export function withRows(state: RecordsState, rows: Rows): RecordsState {
  const kinds = Object.entries(rows) as [Kind, RowOf<Kind>[]][];
  if (kinds.length === 0) return state;
  const tables: Record<Kind, ReadonlyMap<string, BaseRecord>> = { ...state.tables };
  const gone = new Map(state.gone);
  for (const [kind, arrivals] of kinds) {
    const table = new Map(tables[kind]);
    for (const row of arrivals) {
      const held = table.get(row.id);
      // One version has other fields for another role, so at the same stamp the arrival counts.
      if (held && (held.updatedAt > row.updatedAt || equal(held, row))) continue;
      if (!held && (gone.get(kind + row.id) ?? '') >= row.updatedAt) continue;
      if (isTombstone(row)) {
        table.delete(row.id);
        gone.set(kind + row.id, row.updatedAt);
      } else {
        table.set(row.id, row);
      }
      tables[kind] = table;
    }
  }
  return { ...state, tables: tables as Tables, gone };
}
