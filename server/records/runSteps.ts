/** Answers an operation's steps from PostgreSQL, inside a write's transaction. */
import { sql } from 'drizzle-orm';
import equal from 'fast-deep-equal';
import type { Occasion } from '@/domain/records/operation';
import type { Step, Steps } from '@/domain/records/steps';
import type { Kind, RecordOf } from '@contracts/kinds';
import type { BaseRecord } from '@contracts/stored';
import { type Database, prepared } from '../db/database';
import { counters, type LoggedChange } from '../db/tables';
import { needUpload } from '../features/media/read';
import { saveRecord } from './save';
import { findRecords, getRecord } from './select';
import type { WriteScope } from './storage';

/** Adds what it writes to `log`. */
export async function runSteps<T>(scope: WriteScope, steps: Steps<T>, log: LoggedChange[]): Promise<T> {
  const { db, businessId, stamp } = scope;

  async function save(change: LoggedChange, before?: BaseRecord, after?: BaseRecord): Promise<unknown> {
    await saveRecord(scope, change.kind, before as RecordOf<Kind>, after as RecordOf<Kind>);
    log.push(change);
    return after;
  }

  async function answer(step: Step): Promise<unknown> {
    switch (step.type) {
      case 'get':
        return getRecord(scope, step.kind, step.id);
      case 'find':
        return findRecords(scope, step.kind, step.query);
      case 'insert': {
        const { type, kind, id, fields } = step;
        return save({ type, kind, id }, undefined, {
          id,
          businessId,
          createdAt: stamp,
          updatedAt: stamp,
          ...fields,
        });
      }
      case 'update': {
        const { type, kind, record } = step;
        const changed = Object.entries(step.fields)
          .map(([field, value]): [string, [unknown, unknown]] => [field, [record[field as 'id'], value]])
          .filter(([, [before, after]]) => !equal(before, after));
        if (changed.length === 0) return record;
        const change = { type, kind, id: record.id, fields: Object.fromEntries(changed) };
        return save(change, record, { ...record, ...step.fields, updatedAt: stamp });
      }
      case 'remove':
        return save({ type: step.type, kind: step.kind, id: step.record.id }, step.record);
      case 'file':
        return needUpload(scope, step.key);
      case 'count': {
        const [{ value }] = await prepared<{ value: number }>(
          db,
          sql`insert into ${counters} (business_id, name, value) values (${businessId}, ${step.counter}, 1)
            on conflict (business_id, name) do update set value = ${counters.value} + 1 returning value`,
        );
        return value;
      }
      case 'later':
        return prepared(
          db,
          sql`select from graphile_worker.add_job(${step.task}, ${JSON.stringify({ ...step.payload, businessId })})`,
        );
    }
  }

  let next = steps.next();
  while (!next.done) next = steps.next(await answer(next.value));
  return next.value;
}

/** For steps that only read. They see one moment and take no lock, and PostgreSQL refuses any write. */
export const readSteps = <T>(database: Database, { business, now }: Occasion, steps: Steps<T>): Promise<T> =>
  database.snapshot((db) => runSteps({ db, businessId: business.id, stamp: now }, steps, []));
