/** One business's records in memory, and what each member has been shown of them. */
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { present } from '@/domain/access/present';
import { sightOf } from '@/domain/access/roles';
import { addMs } from '@/domain/calendar/days';
import { KIND_RULES } from '@/domain/kinds';
import { visitsAtHand } from '@/domain/places/crewNotes';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { matcher } from '@/domain/records/query';
import { KIND_NAMES } from '@contracts/kinds';
import { refusal } from '@contracts/refusal';

export const noSuchFile = () => refusal('not_found', 'That file does not exist.');

export function fakeBusiness(clock) {
  const id = randomUUID();
  const uploads = new Map();
  const changes = new EventEmitter();
  /** By member, kind and id, for all that they have ever seen: whether they still do. */
  const seen = new Map();
  let tables = emptyTables();
  let counters = {};
  let stamp = clock();

  const context = (memberId = undefined) => ({
    business: tables.businesses.get(id) ?? { id },
    actor: tables.members.get(memberId),
    now: clock(),
    newId: randomUUID,
  });

  function sees(member, kind, record) {
    const sight = sightOf(kind, member.role);
    if (!sight || !matcher({ ...sight.where, ...(sight.own && { [sight.own]: member.id }) })(record))
      return false;
    if (sight.atHand)
      return [...tables.jobs.values()].some(
        matcher({ ...visitsAtHand(context(member.id)), placeId: record.id }),
      );
    const leadsThere = (job) =>
      job.assigneeIds.includes(member.id) &&
      (sight.through.assigned === 'jobId' ? job.id : job.customerId) === record[sight.through.field];
    return !sight.through || [...tables.jobs.values()].some(leadsThere);
  }

  /** Restamps what has come into or gone out of anyone's sight, as the server does. */
  function restamp() {
    for (const member of [...tables.members.values()]) {
      for (const kind of KIND_NAMES) {
        const known = seen.get(member.id + kind) ?? new Map();
        seen.set(member.id + kind, known);
        for (const recordId of new Set([...known.keys(), ...tables[kind].keys()])) {
          const record = tables[kind].get(recordId);
          const visible = Boolean(record) && sees(member, kind, record);
          if (visible === (known.get(recordId)?.visible ?? false)) continue;
          known.set(recordId, { visible, updatedAt: stamp });
          if (record && record.updatedAt !== stamp && member.createdAt !== stamp)
            tables = {
              ...tables,
              [kind]: new Map(tables[kind]).set(recordId, { ...record, updatedAt: stamp }),
            };
        }
      }
    }
  }

  function needUpload(key) {
    if (!uploads.has(key)) throw noSuchFile();
    return uploads.get(key);
  }

  /** Answers the one step that a device cannot. */
  function* withFiles(steps) {
    let next = steps.next();
    while (!next.done)
      next = steps.next(next.value.type === 'file' ? needUpload(next.value.key) : yield next.value);
    return next.value;
  }

  return {
    id,
    uploads,
    changes,
    context,
    stamp: () => stamp,
    all: (kind) => [...tables[kind].values()],

    /** Commits all of the steps, or none. */
    write(steps) {
      const now = [clock(), addMs(stamp, 1)].sort().at(-1);
      const counted = { ...counters };
      const count = (name) => (counted[name] = (counted[name] ?? 0) + 1);
      const outcome = runInMemory(withFiles(steps), tables, { business: { id }, now }, count);
      for (const { kind, id: recordId } of outcome.written) {
        const record = outcome.tables[kind].get(recordId);
        if (record) KIND_RULES[kind].files?.keys(record).forEach(needUpload);
      }
      [tables, counters, stamp] = [outcome.tables, counted, now];
      restamp();
      changes.emit('change');
      return outcome.answer;
    },

    /** What a member sees, and a tombstone for what they saw once. */
    rowsFor: (viewer, kind) =>
      [...seen.get(viewer.actor.id + kind)].map(([recordId, { visible, updatedAt }]) =>
        visible
          ? present(kind, tables[kind].get(recordId), viewer)
          : { id: recordId, deleted: true, updatedAt },
      ),
  };
}
