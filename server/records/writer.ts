/** The one door for writes, from routes, webhooks and workers alike. No network call belongs inside one. */
import { randomUUID } from 'node:crypto';
import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { type Permission, requirePermission } from '@/domain/access/roles';
import type { Context, MemberContext } from '@/domain/records/operation';
import { need, type Steps } from '@/domain/records/steps';
import type { Business } from '@contracts/business';
import type { Member } from '@contracts/members';
import { Refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import type { Clock } from '../adapters';
import { type Database, prepared } from '../db/database';
import { stamps } from '../db/tables';
import { allAnswered } from '../db/transaction';
import { type Caller, signedOut } from '../features/accounts/sessions';
import { afterWrite } from '../features/messages/afterWrite';
import { logActivity } from './activity';
import { audienceOf } from './audience';
import type { ChangeFeed } from './changeFeed';
import { answerAgain, earlierUse, holdKey, keepReceipt, type Receipt } from './receipts';
import { runSteps } from './runSteps';
import { getRecord } from './select';
import type { Scope, WriteScope, Written } from './storage';

/** What brought a write about. A route's `call` is one. */
export interface Cause {
  /** For the activity log: a route, or a task's name. */
  action: string;
  receipt?: Receipt;
}

export interface MemberCause extends Cause {
  actor: Pick<Member, 'id' | 'businessId'>;
  permission: Permission;
  caller?: Caller;
}

export interface Transaction extends WriteScope {
  run<T>(steps: Steps<T>): Promise<T>;
  /** Nothing has been written since the caller was looked up, so all that was read since then holds. */
  undisturbed: boolean;
  /** As it was before the work. The write that creates a business has none. */
  context?: Context;
}

/** Work that returns a refusal is committed, and the refusal is then thrown. */
type Work<T, C> = (tx: Transaction, context: C) => Promise<T | Refusal>;

export interface Writer {
  /** For a member, whose role is checked again once it is their turn. */
  asMember<T>(cause: MemberCause, work: Work<T, MemberContext>): Promise<T>;
  /** For a customer, a newcomer, a webhook or a background task. */
  inBusiness<T>(businessId: string, cause: Cause, work: Work<T, Context>): Promise<T>;
  /** For the write that creates a business. */
  founding<T>(cause: Cause, work: (tx: Transaction) => Promise<T>): Promise<T>;
}

type Stamps = Pick<typeof stamps.$inferSelect, 'stamp' | 'previous'>;

async function advanceStamp({ db, businessId }: Scope, now: Instant): Promise<Stamps> {
  const [advanced] = await prepared<Stamps>(
    db,
    sql`insert into ${stamps} (business_id, stamp) values (${businessId}, ${now})
      on conflict (business_id) do update
      set previous = ${stamps.stamp}, stamp = greatest(excluded.stamp, ${stamps.stamp} + interval '1 millisecond')
      returning stamp, previous`,
  );
  return advanced;
}

export function createWriter(
  database: Database,
  clock: Clock,
  changes: Pick<ChangeFeed, 'announce'>,
): Writer {
  const turns = new Map<string, Mutex>();
  const contextWith = (business: Business): Context => ({ business, now: clock(), newId: randomUUID });

  /** A business's writes queue here, so that waiting ones hold no connection. */
  async function inTurn<T>(businessId: string, work: () => Promise<T>): Promise<T> {
    const turn = turns.get(businessId) ?? new Mutex();
    turns.set(businessId, turn);
    try {
      return await turn.runExclusive(work);
    } finally {
      if (!turn.isLocked()) turns.delete(businessId);
    }
  }

  async function write<T>(
    businessId: string,
    cause: Cause | MemberCause,
    work: (tx: Transaction) => Promise<T | Refusal>,
    isNew = false,
  ): Promise<T> {
    const { receipt } = cause;
    const written: Written[] = [];
    const result = await inTurn(businessId, () =>
      database.transaction(async (db) => {
        const scope = { db, businessId };
        if (receipt && isNew) holdKey(scope, receipt);
        // The stamp is taken before anything is read: its row lock is what keeps checks true until the commit.
        const [{ stamp, previous }, used] = await Promise.all([
          advanceStamp(scope, clock()),
          receipt && earlierUse(scope, receipt),
          allAnswered(db),
        ]);
        const undisturbed = 'actor' in cause && cause.caller?.stamp === previous;
        const tx: Transaction = {
          ...scope,
          stamp,
          undisturbed,
          run: (steps) => runSteps(tx, steps, written),
        };

        if ('actor' in cause) {
          const fresh = undisturbed ? cause.caller : undefined;
          if (fresh) tx.context = contextWith(fresh.business!);
          tx.actor = fresh?.member ?? (await getRecord(tx, 'members', cause.actor.id));
          if (!tx.actor?.active) throw signedOut();
          requirePermission(tx.actor, cause.permission);
        }
        if (used) return answerAgain<T>(used, receipt!);
        const answer = await work(tx);
        if (receipt) keepReceipt(tx, receipt, answer);
        if (written.length > 0) {
          await afterWrite(tx, [...written], cause);
          logActivity(tx, cause.action, written);
        }
        return answer;
      }),
    );
    if (written.length > 0) changes.announce(businessId, audienceOf(written));
    if (result instanceof Refusal) throw result;
    return result;
  }

  async function contextOf(tx: Transaction): Promise<Context> {
    tx.context ??= contextWith(await tx.run(need('businesses', tx.businessId)));
    return tx.context;
  }

  return {
    asMember: (cause, work) =>
      write(cause.actor.businessId, cause, async (tx) =>
        work(tx, { ...(await contextOf(tx)), actor: tx.actor! }),
      ),
    inBusiness: (businessId, cause, work) =>
      write(businessId, cause, async (tx) => work(tx, await contextOf(tx))),
    founding: (cause, work) => write(randomUUID(), cause, work, true),
  };
}
