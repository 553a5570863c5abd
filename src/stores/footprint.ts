/** What is noted about a change as it is made, by looking at what running it did. */
import equal from 'fast-deep-equal';
import type { Outcome, Tables, Written } from '@/domain/records/memory';
import { type Change, idsIn, operationOf } from './outbox';

type Footprint = Pick<Change, 'subject' | 'creates' | 'writes' | 'draft'>;
type Named = Partial<Record<'name' | 'title' | 'customerId' | 'jobId' | 'memberId', string | null>>;

function subjectOf(record: Named | undefined, tables: Tables): string {
  const job = tables.jobs.get(record?.jobId ?? '');
  return (
    record?.name ??
    tables.customers.get(record?.customerId ?? job?.customerId ?? '')?.name ??
    record?.title ??
    tables.members.get(record?.memberId ?? '')?.name ??
    ''
  );
}

export function footprintOf(
  change: Pick<Change, 'operation' | 'input'>,
  before: Tables,
  { tables: after, written }: Outcome<unknown>,
): Footprint {
  const { id: ownId = '', was = {} } = change.input;
  const ownKind = operationOf(change).kind;
  const own = after[ownKind].get(ownId) ?? before[ownKind].get(ownId);

  function partsOf({ type, kind, id }: Written): string[] {
    const [old, now]: (Record<string, unknown> | undefined)[] = [before[kind].get(id), after[kind].get(id)];
    if (type !== 'update' || !old || !now) return [id];
    return Object.keys(now)
      .filter((field) => field !== 'updatedAt' && (!equal(old[field], now[field]) || field in was))
      .map((field) => `${id}.${field}`);
  }

  const inserted = written.filter(({ type }) => type === 'insert').map(({ id }) => id);
  return {
    subject: subjectOf(own as Named | undefined, after),
    creates: idsIn(change.input).filter((id) => inserted.includes(id)),
    writes: [...new Set(written.flatMap(partsOf))],
    ...(inserted.includes(ownId) && { draft: own }),
  };
}
