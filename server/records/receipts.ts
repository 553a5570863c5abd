/** Idempotency: a write that is repeated with its key does nothing, and is answered as it was the first time. */
import { sql } from 'drizzle-orm';
import { Refusal, refusal } from '@contracts/refusal';
import { prepared } from '../db/database';
import { type Outcome, receipts, stamps } from '../db/tables';
import { sendAhead } from '../db/transaction';
import type { Scope } from './storage';

export interface Receipt {
  key: string;
  /** Whose key it is. A customer's keys belong to the business. */
  userId?: string;
  /** Stands for the route and its input. */
  fingerprint: string;
}

interface Used {
  fingerprint: string;
  outcome: Outcome;
}

/** Asked under the business's lock, it also finds a use that began at the same moment. */
export async function earlierUse(
  { db, businessId }: Scope,
  { key, userId }: Receipt,
): Promise<Used | undefined> {
  const [used] = await prepared<Used>(
    db,
    sql`select fingerprint, outcome from ${receipts} where scope = ${userId ?? businessId} and key = ${key}`,
  );
  return used;
}

export function answerAgain<T>({ fingerprint, outcome: { answer, refused } }: Used, receipt: Receipt): T {
  if (fingerprint !== receipt.fingerprint) {
    throw refusal('key_reused', 'This Idempotency-Key has been used for a different request.');
  }
  if (refused) throw new Refusal(refused.status, refused.problem);
  return answer as T;
}

/** What this key was answered with, if it has been used. A route asks before it calls an outside service. */
export async function earlierAnswer<T>(scope: Scope, receipt: Receipt | undefined): Promise<T | undefined> {
  const used = receipt && (await earlierUse(scope, receipt));
  return used && answerAgain<T>(used, receipt);
}

/** For a write with no business to lock yet: a repeat waits here until the original has ended. */
export const holdKey = ({ db }: Scope, { key, userId }: Receipt): void =>
  sendAhead(db, sql`select pg_advisory_xact_lock(hashtext(${userId}), hashtext(${key}))`);

/** A write that has deleted its business leaves none. */
export function keepReceipt(
  { db, businessId }: Scope,
  { key, userId, fingerprint }: Receipt,
  answer: unknown,
): void {
  const outcome: Outcome =
    answer instanceof Refusal ? { refused: { status: answer.status, problem: answer.problem } } : { answer };
  sendAhead(
    db,
    sql`insert into ${receipts} (scope, key, business_id, fingerprint, outcome)
      select ${userId ?? businessId}, ${key}, business_id, ${fingerprint}, ${JSON.stringify(outcome)}
      from ${stamps} where business_id = ${businessId}`,
  );
}
