/** Answers an operation's steps from PostgreSQL, inside a write's transaction. */
import { sql } from 'drizzle-orm';
import equal from 'fast-deep-equal';
import type { Occasion } from '@/domain/records/operation';
import type { Step, Steps } from '@/domain/records/steps';
import type { Kind, RecordOf } from '@contracts/kinds';
import type { BaseRecord } from '@contracts/stored';
import { type Database, prepared } from '../db/database';
import { counters } from '../db/tables';
import { sendAhead } from '../db/transaction';
import { needUpload } from '../features/media/read';
import { saveRecords } from './save';
import { findRecords, getRecord } from './select';
import type { Versions, WriteScope, Written } from './storage';

/** Adds what it writes to `written`. */
export async function runSteps<T>(scope: WriteScope, steps: Steps<T>, written: Written[]): Promise<T> {
  const { db, businessId, stamp } = scope;
  /** An operation often asks for a record that it has just been given. Until it writes, none can have changed. */
  const got = new Map<string, unknown>();

  async function save(kind: Kind, versions: Versions<BaseRecord>[]): Promise<void> {
    if (versions.length === 0) return;
    got.clear();
    await saveRecords(scope, kind, versions as Versions<RecordOf<Kind>>[]);
    for (const pair of versions) written.push({ kind, ...pair } as Written);
  }

  async function answer(step: Step): Promise<unknown> {
    switch (step.type) {
      case 'get': {
        const key = step.kind + step.id;
        if (!got.has(key)) got.set(key, await getRecord(scope, step.kind, step.id));
        return got.get(key);
      }
      case 'find':
        return findRecords(scope, step.kind, step.query);
      case 'insert': {
        const records = step.rows.map((row) => ({ ...row, businessId, createdAt: stamp, updatedAt: stamp }));
        await save(
          step.kind,
          records.map((after) => ({ after })),
        );
        return records;
      }
      case 'update': {
        const versions = step.edits.map(([before, fields]) => {
          const unchanged = Object.entries(fields).every(([name, value]) =>
            equal(before[name as 'id'], value),
          );
          return { before, after: unchanged ? before : { ...before, ...fields, updatedAt: stamp } };
        });
        await save(
          step.kind,
          versions.filter(({ before, after }) => after !== before),
        );
        return versions.map(({ after }) => after);
      }
      case 'remove':
        return save(
          step.kind,
          step.records.map((before) => ({ before })),
        );
      case 'file':
        return needUpload(scope, step.key);
      case 'count': {
        const [{ value }] = await prepared<{ value: number }>(
          db,
          sql`insert into ${counters} (business_id, name, value) values (${businessId}, ${step.counter}, ${step.howMany})
            on conflict (business_id, name) do update set value = ${counters.value} + excluded.value returning value`,
        );
        return value;
      }
      case 'later':
        return sendAhead(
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
