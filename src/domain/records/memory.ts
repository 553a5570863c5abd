/** Answers an operation's steps from records held in memory. */
import { byKind, type Kind, type RecordOf } from '@contracts/kinds';
import type { BaseRecord } from '@contracts/stored';
import type { Occasion } from './operation';
import { runQuery } from './query';
import { alreadyExists, type Step, type Steps } from './steps';

export type Tables = { readonly [K in Kind]: ReadonlyMap<string, RecordOf<K>> };

export const emptyTables = (): Tables => byKind(() => new Map());

export interface Written {
  type: 'insert' | 'update' | 'remove';
  kind: Kind;
  id: string;
}

export interface Outcome<T> {
  answer: T;
  /** The tables afterwards. One that was not written to is the same object as before. */
  tables: Tables;
  written: Written[];
}

/** Leaves `before` as it is, so a refusal half-way changes nothing. */
export function runInMemory<T>(
  steps: Steps<T>,
  before: Tables,
  { business, now }: Occasion,
  count: (counter: string, howMany: number) => number | null = () => null,
): Outcome<T> {
  const tables: Record<Kind, ReadonlyMap<string, BaseRecord>> = { ...before };
  const written: Written[] = [];

  function write(type: Written['type'], kind: Kind, record: BaseRecord): BaseRecord {
    if (tables[kind] === before[kind]) tables[kind] = new Map(tables[kind]);
    const table = tables[kind] as Map<string, BaseRecord>;
    if (type === 'remove') table.delete(record.id);
    else table.set(record.id, record);
    written.push({ type, kind, id: record.id });
    return record;
  }

  function answer(step: Step): unknown {
    switch (step.type) {
      case 'get':
        return tables[step.kind].get(step.id);
      case 'find':
        return runQuery((tables as Tables)[step.kind].values(), step.query);
      case 'insert':
        return step.rows.map((row) => {
          if (tables[step.kind].has(row.id)) throw alreadyExists(step.kind);
          return write(step.type, step.kind, {
            ...row,
            businessId: business.id,
            createdAt: now,
            updatedAt: now,
          });
        });
      case 'update':
        return step.edits.map(([record, fields]) =>
          write(step.type, step.kind, { ...record, ...fields, updatedAt: now }),
        );
      case 'remove':
        return step.records.map((record) => write(step.type, step.kind, record));
      case 'count':
        return count(step.counter, step.howMany);
      case 'file':
      case 'later':
        return null;
    }
  }

  let next = steps.next();
  while (!next.done) next = steps.next(answer(next.value));
  return { answer: next.value, tables: tables as Tables, written };
}
