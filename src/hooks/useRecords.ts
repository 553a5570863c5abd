/** Reading what the device holds: the server's records with the unsent changes laid over them. */
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { asOf } from '@/domain/kinds';
import type { Occasion } from '@/domain/records/operation';
import { type Order, runQuery, type Where } from '@/domain/records/query';
import type { Change } from '@/stores/outbox';
import type { Kind, RecordOf } from '@contracts/kinds';
import { useNow } from './useNow';
import { useBusiness, useWorkspace } from './useSession';
import { useShown } from './useShown';

export function useOccasion(): Occasion {
  const business = useBusiness();
  const now = useNow();
  return useMemo(() => ({ business, now }), [business, now]);
}

/** The same object for as long as its content is the same, so that callers can pass literals. */
export function useByContent<T>(value: T): T {
  const content = JSON.stringify(value);
  return useMemo(() => JSON.parse(content), [content]);
}

/** All of one kind by id, for looking up names. */
export function useTable<K extends Kind>(kind: K): ReadonlyMap<string, RecordOf<K>> {
  return useShown(({ tables }) => tables[kind]);
}

export function useRecords<K extends Kind>(kind: K, where: Where<K> = {}, order?: Order<K>): RecordOf<K>[] {
  const table = useTable(kind);
  const occasion = useOccasion();
  const query = useByContent({ where, order });
  const found = useMemo(() => runQuery(table.values(), query), [table, query]);
  return useMemo(() => {
    const current = found.map((record) => asOf(kind, record, occasion));
    return current.every((record, index) => record === found[index]) ? found : current;
  }, [kind, found, occasion]);
}

/** The first change to this record that the server does not have yet. */
export function useUnsentChange(id: string | undefined): Change | undefined {
  const { outbox } = useWorkspace();
  const changeId = useShown(({ unsent }) => id && unsent.get(id));
  return useStore(outbox, ({ changes }) =>
    changeId ? changes.find((change) => change.id === changeId) : undefined,
  );
}
