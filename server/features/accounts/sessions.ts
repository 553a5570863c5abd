import { hash, randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import { addMs, DAY_MS, MINUTE_MS } from '@/domain/calendar/days';
import type { Person } from '@/domain/members/joining';
import type { Identity } from '@contracts/accounts';
import { type Refusal, refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import type { Db } from '../../db/database';
import { stamps } from '../../db/tables';
import { businesses } from '../business/tables';
import { members } from '../members/tables';
import { sessions, users } from './tables';

const UNUSED_MS = 30 * DAY_MS;
/** A session's use is noted this rarely, so that nearly every read writes nothing. */
const NOTE_USE_MS = 10 * MINUTE_MS;

/** The person behind a token, and their business if they have one. */
export interface Caller extends Person, Identity {
  tokenHash: string;
  stamp: Instant | null;
  epoch: string | null;
}

export const signedOut = (): Refusal => refusal('signed_out', 'Your session has ended. Sign in again.');

const hashOf = (token: string): string => hash('sha256', token, 'base64');

export async function startSession(db: Db, email: string, now: Instant): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId: user.id, createdAt: now, usedAt: now });
  return token;
}

export async function endSession(db: Db, { tokenHash }: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endUnusedSessions(db: Db, now: Instant): Promise<void> {
  await db.delete(sessions).where(lte(sessions.usedAt, addMs(now, -UNUSED_MS)));
}

/** Every request asks this, so it is one prepared query. */
export function callerFinder(db: Db): (token: string, now: Instant) => Promise<Caller | undefined> {
  const { deletedAt: _memberDeleted, ...member } = getTableColumns(members);
  const { deletedAt: _businessDeleted, ...business } = getTableColumns(businesses);
  const { tokenHash, usedAt, userId } = sessions;
  const query = db
    .select({
      tokenHash,
      usedAt,
      userId,
      email: users.email,
      member,
      business,
      stamp: stamps.stamp,
      epoch: stamps.epoch,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(members, and(eq(members.userId, userId), members.active))
    .leftJoin(businesses, eq(businesses.businessId, members.businessId))
    .leftJoin(stamps, eq(stamps.businessId, members.businessId))
    .where(and(eq(tokenHash, sql.placeholder('hash')), gt(usedAt, sql.placeholder('usedAfter'))))
    .prepare('caller');

  return async (token, now) => {
    const [caller] = await query.execute({ hash: hashOf(token), usedAfter: addMs(now, -UNUSED_MS) });
    if (caller && caller.usedAt < addMs(now, -NOTE_USE_MS)) {
      await db.update(sessions).set({ usedAt: now }).where(eq(tokenHash, caller.tokenHash));
    }
    return caller;
  };
}
