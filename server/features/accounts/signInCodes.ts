import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { addMs, MINUTE_MS } from '@/domain/calendar/days';
import { CODE_DIGITS, CODE_MINUTES } from '@contracts/accounts';
import { fieldRefusal, refusal } from '@contracts/refusal';
import { hourlyLimit } from '../../http/hourlyLimit';
import type { Services } from '../../services';
import { signInCodes } from './tables';

const MOST_TRIES = 5;

const limitPerAddress = hourlyLimit(100, 'sign-in codes from one network');
const limitPerEmail = hourlyLimit(5, 'sign-in codes');

/** Keyed with the server's secret, since a million codes are quickly tried against a plain hash. */
const hashOf = (secret: string, email: string, code: string): string =>
  createHmac('sha256', secret).update(`sign-in ${email} ${code}`).digest('base64');

/** The mail goes out at once and not through the queue, which would store the code. */
export async function mailCode(
  { database: { db }, mail, secret, clock, log }: Services,
  email: string,
  ip: string,
): Promise<void> {
  await limitPerAddress(db, ip);
  await limitPerEmail(db, email);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await mail
    .send({
      to: email,
      subject: `${code} is your Crewlark sign-in code`,
      text: `Enter ${code} in Crewlark to sign in. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this mail.\n`,
    })
    .catch(async (error: Error) => {
      log.error(`A sign-in code could not be mailed: ${error.message}`);
      await limitPerEmail.giveBack(db, email);
      throw refusal(
        'unavailable',
        'We could not send the email. Check the address, and try again in a moment.',
      );
    });

  // Only now, so that a send that fails neither ends the earlier code nor brings new tries.
  const fresh = {
    codeHash: hashOf(secret, email, code),
    expiresAt: addMs(clock(), CODE_MINUTES * MINUTE_MS),
    tries: 0,
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
}

export async function spendCode(
  { database: { db }, secret, clock }: Services,
  email: string,
  code: string,
): Promise<void> {
  const forEmail = eq(signInCodes.email, email);
  // The try is counted before the code is compared, so guesses sent together cannot pass the limit.
  const { rowCount: alive } = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forEmail, lt(signInCodes.tries, MOST_TRIES), gt(signInCodes.expiresAt, clock())));
  const matches = eq(signInCodes.codeHash, hashOf(secret, email, code.replace(/[\s-]/g, '')));
  if (alive && (await db.delete(signInCodes).where(and(forEmail, matches))).rowCount) return;
  throw fieldRefusal('code', 'That code is wrong or has expired. Check it, or send a new one.', 'wrong_code');
}
