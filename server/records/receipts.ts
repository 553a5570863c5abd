/** Idempotency: a write that is repeated with its key does nothing, and is answered as it was the first time. */
import { type SQL, sql } from 'drizzle-orm';
import { Refusal, refusal } from '@contracts/refusal';
import { prepared } from '../db/database';
import { type Outcome, receipts } from '../db/tables';
import type { Scope } from './storage';

export interface Receipt {
  key: string;
  /** Whose key it is. A customer's keys belong to the business. */
  userId?: string;
  /** Stands for the route and its input. */
  fingerprint: string;
}

const rowOf = (businessId: string, { key, userId }: Receipt): SQL =>
  sql`scope = ${userId ?? businessId} and key = ${key}`;

/** What this key was answered with, if it has been used. A route asks before it calls an outside service. */
export async function earlierAnswer<T>(
  { db, businessId }: Scope,
  receipt: Receipt | undefined,
): Promise<T | undefined> {
  if (!receipt) return undefined;
  const [first] = await prepared<{ fingerprint: string; outcome: Outcome }>(
    db,
    sql`select fingerprint, outcome from ${receipts} where ${rowOf(businessId, receipt)}`,
  );
  if (!first) return undefined;
  if (first.fingerprint !== receipt.fingerprint) {
    throw refusal('key_reused', 'This Idempotency-Key has been used for a different request.');
  }
  const { answer, refused } = first.outcome;
  if (refused) throw new Refusal(refused.status, refused.problem);
  return answer as T;
}

export async function onlyOnce<T>(scope: Scope, receipt: Receipt, work: () => Promise<T>): Promise<T> {
  const { db, businessId } = scope;
  const { key, userId, fingerprint } = receipt;

  // Claiming first makes a repeat at the same moment wait here until the original has committed.
  const claimed = await prepared(
    db,
    sql`insert into ${receipts} (scope, key, business_id, fingerprint)
      values (${userId ?? businessId}, ${key}, ${businessId}, ${fingerprint}) on conflict do nothing returning 1`,
  );
  if (claimed.length === 0) return (await earlierAnswer(scope, receipt)) as T;

  const answer = await work();
  const outcome: Outcome =
    answer instanceof Refusal ? { refused: { status: answer.status, problem: answer.problem } } : { answer };
  await prepared(
    db,
    sql`update ${receipts} set outcome = ${JSON.stringify(outcome)} where ${rowOf(businessId, receipt)}`,
  );
  return answer;
}
