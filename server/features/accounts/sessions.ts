import { hash, randomBytes } from 'node:crypto';
import Bowser from 'bowser';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { addMs, DAY_MS, MINUTE_MS } from '@/domain/calendar/days';
import type { Person } from '@/domain/members/joining';
import type { Identity } from '@contracts/accounts';
import { type Refusal, refusal } from '@contracts/refusal';
import type { SignedInDevice } from '@contracts/sessions';
import type { Instant } from '@contracts/stored';
import { type Db, prepared } from '../../db/database';
import { stamps } from '../../db/tables';
import { AS_JSON } from '../../records/select';
import { businesses } from '../business/tables';
import { members } from '../members/tables';
import { sessions, users } from './tables';

const UNUSED_MS = 30 * DAY_MS;
/** A session's use is noted this rarely, so that nearly every read writes nothing. */
const NOTE_USE_MS = 10 * MINUTE_MS;
const LONGEST_USER_AGENT = 300;

/** The person behind a token, and their business if they have one. */
export interface Caller extends Person, Identity {
  tokenHash: string;
  stamp: Instant | null;
  epoch: string | null;
}

export const signedOut = (): Refusal => refusal('signed_out', 'Your session has ended. Sign in again.');

const hashOf = (token: string): string => hash('sha256', token, 'base64');

/** "Chrome on Windows", or null for what is no browser. */
export function browserName(userAgent: string | undefined): string | null {
  if (!userAgent) return null;
  const { browser, os } = Bowser.parse(userAgent.slice(0, LONGEST_USER_AGENT));
  return browser.name && os.name ? `${browser.name} on ${os.name}` : null;
}

export async function startSession(
  db: Db,
  email: string,
  now: Instant,
  device: string | null = null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await prepared(
    db,
    sql`with person as (
        insert into ${users} (email, created_at) values (${email}, ${now})
        on conflict (email) do update set email = excluded.email returning id)
      insert into ${sessions} (token_hash, user_id, device, created_at, used_at)
      select ${hashOf(token)}, id, ${device}, ${now}, ${now} from person`,
  );
  return token;
}

export const listSessions = (
  db: Db,
  { userId, tokenHash }: Caller,
  now: Instant,
): Promise<SignedInDevice[]> =>
  prepared(
    db,
    sql`select id, device, created_at as "createdAt", used_at as "usedAt", token_hash = ${tokenHash} as current
      from ${sessions} where user_id = ${userId} and used_at > ${addMs(now, -UNUSED_MS)}
      order by current desc, used_at desc`,
  );

export async function endSession(db: Db, { tokenHash }: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endChosenSession(db: Db, { userId }: Caller, id: string): Promise<null> {
  const { rowCount } = await db.delete(sessions).where(and(eq(sessions.userId, userId), eq(sessions.id, id)));
  if (!rowCount) throw refusal('not_found', 'That device is no longer signed in.');
  return null;
}

export async function endOtherSessions(db: Db, { userId, tokenHash }: Caller): Promise<null> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
  return null;
}

/** With their last session goes the email of someone who is in no business, past or present. */
export async function endUnusedSessions(db: Db, now: Instant): Promise<void> {
  await db.delete(sessions).where(lte(sessions.usedAt, addMs(now, -UNUSED_MS)));
  await db.execute(sql`delete from ${users}
    where not exists (select from ${sessions} where user_id = ${users.id})
      and not exists (select from ${members} where user_id = ${users.id})`);
}

/** Every request asks this, so it is one prepared query. */
export function callerFinder(db: Db): (token: string, now: Instant) => Promise<Caller | undefined> {
  return async (token, now) => {
    const tokenHash = hashOf(token);
    const [caller] = await prepared<Caller & { usedAt: Instant }>(
      db,
      sql`select token_hash as "tokenHash", used_at as "usedAt", users.id as "userId", users.email, stamp, epoch,
          ${AS_JSON.members} as member, ${AS_JSON.businesses} as business
        from ${sessions} join ${users} on users.id = sessions.user_id
        left join ${members} on members.user_id = users.id and active
        left join ${businesses} using (business_id) left join ${stamps} using (business_id)
        where token_hash = ${tokenHash} and used_at > ${addMs(now, -UNUSED_MS)}`,
    );
    if (caller && caller.usedAt < addMs(now, -NOTE_USE_MS)) {
      await db.update(sessions).set({ usedAt: now }).where(eq(sessions.tokenHash, tokenHash));
    }
    return caller;
  };
}
