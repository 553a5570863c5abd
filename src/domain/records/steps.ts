/**
 * What an operation can ask for. An operation is a generator that yields these steps and touches nothing
 * itself, so the server can answer them from PostgreSQL and a device from memory.
 */
import { type Kind, KINDS, type RecordOf } from '@contracts/kinds';
import { type Refusal, refusal } from '@contracts/refusal';
import type { BaseRecord } from '@contracts/stored';
import type { Query, Where } from './query';

export type Fields<K extends Kind> = Omit<RecordOf<K>, keyof BaseRecord>;

export type Step =
  | { type: 'get'; kind: Kind; id: string }
  | { type: 'find'; kind: Kind; query: Query<Kind> }
  | { type: 'insert'; kind: Kind; rows: { id: string }[] }
  | { type: 'update'; kind: Kind; edits: [record: BaseRecord, fields: object][] }
  | { type: 'remove'; kind: Kind; records: BaseRecord[] }
  | { type: 'file'; key: string }
  | { type: 'count'; counter: string; howMany: number }
  | { type: 'later'; task: string; payload: object };

export type Steps<T> = Generator<Step, T, unknown>;

export function notFound(kind: Kind, field?: string): Refusal {
  const message = `That ${KINDS[kind].noun} does not exist, or has been deleted.`;
  return refusal('not_found', message, field ? { fields: { [field]: message } } : {});
}

export const alreadyExists = (kind: Kind): Refusal =>
  refusal('already_exists', `That ${KINDS[kind].noun} has been added already.`);

/** Leaves out what is `undefined`, so that spreading the result overwrites nothing by accident. */
export const given = <T extends object>(fields: T): T =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;

export function* get<K extends Kind>(kind: K, id: string): Steps<RecordOf<K> | undefined> {
  return (yield { type: 'get', kind, id }) as RecordOf<K> | undefined;
}

/** The record, or a 404 that names the input field which referred to it. */
export function* need<K extends Kind>(kind: K, id: string, field?: string): Steps<RecordOf<K>> {
  const record = yield* get(kind, id);
  if (!record) throw notFound(kind, field);
  return record;
}

export function* find<K extends Kind>(
  kind: K,
  where: Where<K>,
  options?: Omit<Query<K>, 'where'>,
): Steps<RecordOf<K>[]> {
  return (yield { type: 'find', kind, query: { where, ...options } as Query<Kind> }) as RecordOf<K>[];
}

export function* exists<K extends Kind>(kind: K, where: Where<K>): Steps<boolean> {
  return (yield* find(kind, where, { limit: 1 })).length > 0;
}

/** One statement on the server, however many there are. */
export function* insertMany<K extends Kind>(
  kind: K,
  rows: (Required<Fields<K>> & { id: string })[],
): Steps<RecordOf<K>[]> {
  return (yield { type: 'insert', kind, rows }) as RecordOf<K>[];
}

export function* insert<K extends Kind>(
  kind: K,
  id: string,
  fields: Required<Fields<K>>,
): Steps<RecordOf<K>> {
  return (yield* insertMany(kind, [{ ...fields, id }]))[0];
}

/** Each record comes once, in the latest version that this operation has read or written. */
export function* updateMany<K extends Kind>(
  kind: K,
  changes: [record: RecordOf<K>, fields: Partial<Fields<K>>][],
): Steps<RecordOf<K>[]> {
  return (yield {
    type: 'update',
    kind,
    edits: changes.map(([record, fields]) => [record, given(fields)]),
  }) as RecordOf<K>[];
}

export function* update<K extends Kind>(
  kind: K,
  record: RecordOf<K>,
  fields: Partial<Fields<K>>,
): Steps<RecordOf<K>> {
  return (yield* updateMany(kind, [[record, fields]]))[0];
}

export function* removeMany<K extends Kind>(kind: K, records: RecordOf<K>[]): Steps<null> {
  yield { type: 'remove', kind, records };
  return null;
}

export const remove = <K extends Kind>(kind: K, record: RecordOf<K>): Steps<null> =>
  removeMany(kind, [record]);

/** Takes the next numbers of one of the business's counters, and gives the last. Null on a device, which cannot know it. */
export function* nextNumber(counter: string, howMany = 1): Steps<number | null> {
  return (yield { type: 'count', counter, howMany }) as number | null;
}

/** Has the server run a background task once this change is committed. The payload gains `businessId`. */
export function* later(task: string, payload: object): Steps<void> {
  yield { type: 'later', task, payload };
}

interface FileFacts {
  mimeType: string;
  sizeBytes: number;
}

/** What an upload turned out to be. Null on a device, where it may not have been sent yet. */
export function* fileFacts(key: string): Steps<FileFacts | null> {
  return (yield { type: 'file', key }) as FileFacts | null;
}
