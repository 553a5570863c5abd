/**
 * The cached records, in chunks. A chunk is never rewritten: new ones are stored first, and then one write
 * of the contents moves the cursor and the chunks together. A crash or a second tab leaves a whole cache.
 */
import { groupBy } from '@/domain/lists';
import type { Progress, RecordsState } from '@/stores/records';
import { remembered } from '@/utils/remembered';
import { type Kind, KIND_NAMES, type Rows } from '@contracts/kinds';
import type { Member } from '@contracts/members';
import type { BaseRecord } from '@contracts/stored';
import { type KeyValueStore, shelf } from './keyValue';

/** Android cannot read back a value of 2 MB, and a character takes up to three bytes. */
const CHUNK_LENGTH = 600_000;
/** A larger table is grouped by the first character of its ids, so that a change saves a sixteenth of it. */
const SMALL_TABLE = 200;

interface Contents {
  progress: Progress;
  chunks: string[];
}

interface Group {
  records: BaseRecord[];
  chunks: [name: string, records: BaseRecord[]][];
}

export interface SavedRecords {
  /** Rejects if any part is missing or damaged. */
  read(): Promise<{ rows: Rows; progress: Progress } | undefined>;
  write(state: RecordsState): Promise<void>;
}

function halvedToFit(records: BaseRecord[]): BaseRecord[][] {
  if (records.length === 1 || JSON.stringify(records).length <= CHUNK_LENGTH) return [records];
  const half = records.length >> 1;
  return [records.slice(0, half), records.slice(half)].flatMap(halvedToFit);
}

const groupsIn = remembered((table: ReadonlyMap<string, BaseRecord>) => [
  ...groupBy(table.values(), ({ id }) => (table.size > SMALL_TABLE ? id[0] : 'all')),
]);

const grouped = ({ tables }: RecordsState): [key: string, BaseRecord[]][] =>
  KIND_NAMES.flatMap((kind) =>
    groupsIn(tables[kind]).map(([first, records]): [string, BaseRecord[]] => [`${kind}.${first}`, records]),
  );

export function savedRecords(cache: KeyValueStore, member: Member, newId: () => string): SavedRecords {
  const head = shelf<Contents>(cache, 'records', member.businessId, member.id);
  const chunks = shelf<BaseRecord[]>(cache, 'records', member.businessId, member.id, 'chunk');
  let groups = new Map<string, Group>();

  function groupOf(key: string, records: BaseRecord[]): Group {
    const known = groups.get(key);
    if (known?.records.length === records.length && records.every((one, at) => one === known.records[at]))
      return known;
    return { records, chunks: halvedToFit(records).map((part) => [`${key}.${newId()}`, part]) };
  }

  return {
    async read() {
      const contents = await head.read('contents');
      if (!contents) return undefined;
      const parts = await Promise.all(contents.chunks.map(chunks.read));
      const rows: Partial<Record<Kind, BaseRecord[]>> = {};
      contents.chunks.forEach((name, at) => {
        const part = parts[at];
        if (!Array.isArray(part)) throw new Error(`The chunk ${name} is missing.`);
        const [kind, first] = name.split('.') as [Kind, string];
        const known = groups.get(`${kind}.${first}`) ?? { records: [], chunks: [] };
        groups.set(`${kind}.${first}`, {
          records: known.records.concat(part),
          chunks: [...known.chunks, [name, part]],
        });
        rows[kind] = (rows[kind] ?? []).concat(part);
      });
      return { rows: rows as Rows, progress: contents.progress };
    },

    async write(state) {
      groups = new Map(grouped(state).map(([key, records]) => [key, groupOf(key, records)]));
      const wanted = new Map([...groups.values()].flatMap((group) => group.chunks));
      const stored = await chunks.names();
      const added = [...wanted.keys()].filter((name) => !stored.includes(name));
      const writes = added.map((name) => chunks.write(name, wanted.get(name)!));
      let unneeded = added;
      try {
        await Promise.all(writes);
        await head.write('contents', { progress: state.progress, chunks: [...wanted.keys()] });
        unneeded = stored.filter((name) => !wanted.has(name));
      } finally {
        await Promise.allSettled(writes);
        await Promise.all(unneeded.map(chunks.remove));
      }
    },
  };
}

/** Clears the cached records of everyone who has used this device. */
export async function clearRecords(cache: KeyValueStore): Promise<void> {
  const all = shelf(cache, 'records');
  await Promise.all((await all.names()).map(all.remove));
}
