/** Idempotency: a write that is repeated with its key does nothing, and is answered as it was the first time. */
import { sql } from 'drizzle-orm';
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

export async function onlyOnce<T>(
  { db, businessId }: Scope,
  { key, userId, fingerprint }: Receipt,
  work: () => Promise<T>,
): Promise<T> {
  const scope = userId ?? businessId;
  const thisKey = sql`scope = ${scope} and key = ${key}`;

  // Claiming first makes a repeat at the same moment wait here until the original has committed.
  const claimed = await prepared(
    db,
    sql`insert into ${receipts} (scope, key, business_id, fingerprint)
      values (${scope}, ${key}, ${businessId}, ${fingerprint}) on conflict do nothing returning 1`,
  );
  if (claimed.length === 0) {
    const [first] = await prepared<{ fingerprint: string; outcome: Outcome }>(
      db,
      sql`select fingerprint, outcome from ${receipts} where ${thisKey}`,
    );
    if (first.fingerprint !== fingerprint) {
      throw refusal('key_reused', 'This Idempotency-Key has been used for a different request.');
    }
    const { answer, refused } = first.outcome;
    if (refused) throw new Refusal(refused.status, refused.problem);
    return answer as T;
  }

  const answer = await work();
  const outcome: Outcome =
    answer instanceof Refusal ? { refused: { status: answer.status, problem: answer.problem } } : { answer };
  await prepared(db, sql`update ${receipts} set outcome = ${JSON.stringify(outcome)} where ${thisKey}`);
  return answer;
}
