import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { plural } from '@/domain/text/words';
import { refusal } from '@contracts/refusal';
import type { Db } from '../db/database';

export interface HourlyLimit {
  /** Spends one of a subject's uses, or refuses with 429. Spent inside a transaction, it is given back on a rollback. */
  (db: Db, subject: string): Promise<void>;
  /** For a use that came to nothing through no fault of the subject's. */
  giveBack(db: Db, subject: string): Promise<unknown>;
}

/** `what` completes "The limit is 5 … an hour". */
export function hourlyLimit(points: number, what: string): HourlyLimit {
  const keyOf = (subject: string): string => hash('sha256', `${what}:${subject}`, 'base64');
  const limiterOn = (db: Db): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      points,
      duration: 3_600,
    });

  async function spend(db: Db, subject: string): Promise<void> {
    await limiterOn(db)
      .consume(keyOf(subject))
      .catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfter = Math.max(1, Math.ceil(outcome.msBeforeNext / 1_000));
        const wait = plural(Math.ceil(retryAfter / 60), 'minute');
        throw refusal('rate_limited', `The limit is ${points} ${what} an hour. Try again in ${wait}.`, {
          retryAfter,
        });
      });
  }
  spend.giveBack = (db: Db, subject: string): Promise<unknown> => limiterOn(db).reward(keyOf(subject));
  return spend;
}

/** What limits count as one IP address. An IPv6 caller has a whole /64 to choose from. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
