/** A receipt keeps the answer to an Idempotency-Key for good, and with it an old version of a record. */
import { sql } from 'drizzle-orm';
import { literally, redactorOf, termsIn } from '@/domain/erasure/mentions';
import { ERASED, ERASURE } from '@/domain/erasure/rules';
import { eraserOf, type Subject } from '@/domain/erasure/subject';
import { byKind, type Kind, KIND_NAMES, KINDS, type RecordOf } from '@contracts/kinds';
import { prepared } from '../../db/database';
import { receipts } from '../../db/tables';
import type { Scope } from '../../records/storage';

interface Row {
  scope: string;
  key: string;
  outcome: string;
}

function receiptsHolding({ db, businessId }: Scope, texts: string[], jobIds: string[] = []): Promise<Row[]> {
  const pattern = texts.map((text) => literally(JSON.stringify(text).slice(1, -1))).join('|');
  // A customer can have too many jobs for one pattern.
  return prepared(
    db,
    sql`select scope, key, outcome::text from ${receipts} where business_id = ${businessId}
      and (outcome::text ~* ${pattern} or left(split_part(outcome::text, '"jobId":"', 2), 36) = any(${sql.param(jobIds)}))`,
  );
}

/** The names and addresses that they had before an edit. */
export async function formerTerms(scope: Scope, { customerIds }: Subject): Promise<string[]> {
  if (customerIds.length === 0) return [];
  const terms: string[] = [];
  for (const { outcome } of await receiptsHolding(scope, customerIds)) {
    JSON.parse(outcome, (_name, value) => {
      if (customerIds.includes(value?.customerId ?? value?.id)) terms.push(...termsIn(value));
      return value;
    });
  }
  return terms;
}

const AFFECTED = KIND_NAMES.filter((kind) => ERASURE[kind].blank ?? ERASURE[kind].mentions);

/** An answer does not say what kinds it holds, and a cleaner's holds only some of a record's fields. */
const kindOf = (value: unknown): Kind | undefined =>
  value instanceof Object && 'businessId' in value
    ? AFFECTED.find((kind) => Object.keys(value).every((field) => field in KINDS[kind].schema.shape))
    : undefined;

/** The keys go on working: a repeat still does nothing, and is answered with the record as erased. */
export async function eraseFromReceipts(scope: Scope, subject: Subject, terms: string[]): Promise<void> {
  const redactor = redactorOf(terms);
  const erasers = byKind((kind) => eraserOf(kind, subject, redactor));
  function erase(name: string, value: unknown): unknown {
    // An import's report quotes cells, and nothing says whose they were.
    if (name === 'problems' || name === 'remarks')
      return (value as object[]).map((row) => ({ ...row, message: ERASED }));
    const kind = kindOf(value);
    return kind ? erasers[kind](value as RecordOf<Kind>) : value;
  }

  const { customerIds, requestIds, jobIds } = subject;
  const rows = await receiptsHolding(
    scope,
    [...customerIds, ...requestIds, ...new Set(terms), 'remarks'],
    jobIds,
  );
  const changed = rows.flatMap((row) => {
    const outcome = JSON.stringify(JSON.parse(row.outcome, erase));
    return outcome === row.outcome ? [] : { ...row, outcome };
  });
  await prepared(
    scope.db,
    sql`update ${receipts} set outcome = given.outcome::json
      from json_to_recordset(${JSON.stringify(changed)}) as given(scope uuid, key text, outcome text)
      where (${receipts.scope}, ${receipts.key}) = (given.scope, given.key)`,
  );
}
